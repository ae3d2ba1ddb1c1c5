import sendRequest from "../sendRequest";
import { selectWaitingWrites } from "./writes";

/** A `queryFn` for data that queued writes change. An answer that a write overtook is asked for again. */
const readBetweenWrites = (request) => async (argument, store) => {
  for (;;) {
    const waiting = selectWaitingWrites(store.getState());
    const result = await sendRequest(request, store);
    if (result.error || waiting === selectWaitingWrites(store.getState()))
      return result;
  }
};

export default readBetweenWrites;
