import { setupListeners } from "@reduxjs/toolkit/query";
import { watchForeground, watchNetwork } from "../device/connectivity";
import config, { followConfig } from "./config";
import connection, { connectionChanged, selectIsOnline } from "./connection";
import sendRequest from "./sendRequest";

const RECHECK_MS = 5000;

// Only an answer from our server means online, whatever the phone says of its network.
const checkConnection = () => (dispatch, getState, extra) =>
  sendRequest({ url: "/health" }, { dispatch, getState, extra });

export default {
  slices: [connection],
  storedSlices: [config],
  start: ({ dispatch, getState, listen, onStop, services }) => {
    const recheck = setInterval(
      () => selectIsOnline(getState()) || dispatch(checkConnection()),
      RECHECK_MS,
    );
    onStop(() => clearInterval(recheck));
    onStop(
      watchNetwork(services.http.getUri({ url: "/health" }), () =>
        dispatch(checkConnection()),
      ),
    );

    setupListeners(
      dispatch,
      (_, { onFocus, onFocusLost, onOffline, onOnline }) => {
        onStop(
          watchForeground((inFront) =>
            dispatch(inFront ? onFocus() : onFocusLost()),
          ),
        );
        listen({
          actionCreator: connectionChanged,
          effect: ({ payload: isOnline }) =>
            dispatch(isOnline ? onOnline() : onOffline()),
        });
      },
    );
    dispatch(followConfig());
  },
};
