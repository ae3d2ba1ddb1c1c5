import { nanoid } from "@reduxjs/toolkit";
import { selectLastUser, signedIn } from "../account/session";
import { connectionChanged } from "../connection";
import createReplay from "./replay";
import { enqueue, writeAdded } from "./writes";

const startQueue = ({ dispatch, getState, listen, onStop, services }) => {
  const { resume, stop } = createReplay({
    dispatch,
    getState,
    extra: services,
  });
  onStop(stop);

  listen({
    actionCreator: enqueue,
    effect: ({ payload: write }) => {
      dispatch(
        writeAdded({
          ...write,
          id: nanoid(),
          userId: selectLastUser(getState()).id,
        }),
      );
      return resume();
    },
  });
  listen({ actionCreator: signedIn, effect: resume });
  listen({
    predicate: (action) => connectionChanged.match(action) && action.payload,
    effect: resume,
  });
  // Parts that start after this one must be listening before any write is answered.
  const firstRun = setTimeout(resume);
  onStop(() => clearTimeout(firstRun));
};

export default startQueue;
