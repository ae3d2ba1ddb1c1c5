import { showError } from "../../utils/toast";
import sendRequest from "../sendRequest";
import { selectWaitingWrites, writeRefused, writeSent } from "./writes";

const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 60_000;

// A lapsed session and a rate limit pass. So may whatever wasn't our server's own word.
const isFinal = ({ status, code }) =>
  status >= 400 &&
  status < 500 &&
  ![401, 408, 429].includes(status) &&
  code !== "server_error";

/** Sends waiting writes one at a time. After a failure it pauses, twice as long each time. */
const createReplay = (store) => {
  const { dispatch, getState } = store;
  let isSending = false;
  let isStopped = false;
  let failures = 0;
  let pause;
  let lastLimitedId;

  /** Says whether the queue may move on. */
  const send = async (write) => {
    const { data, error } = await sendRequest(write.request, store);
    if (!error) {
      dispatch(writeSent({ write, data }));
      return true;
    }
    if (isFinal(error)) {
      dispatch(writeRefused({ write, error }));
      showError(error.message);
      return true;
    }
    if (error.status === 429 && write.id !== lastLimitedId) {
      lastLimitedId = write.id;
      showError(error.message);
    }
    return false;
  };

  const resume = async () => {
    const [write] = selectWaitingWrites(getState());
    if (!write || isSending || isStopped) return;
    clearTimeout(pause);
    isSending = true;
    const isSettled = await send(write).finally(() => (isSending = false));
    if (isSettled) {
      failures = 0;
      resume();
    } else if (!isStopped) {
      pause = setTimeout(
        resume,
        Math.min(LONGEST_PAUSE_MS, FIRST_PAUSE_MS * 2 ** failures++),
      );
    }
  };

  const stop = () => {
    isStopped = true;
    clearTimeout(pause);
  };
  return { resume, stop };
};

export default createReplay;
