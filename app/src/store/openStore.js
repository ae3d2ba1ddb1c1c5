import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
} from "@reduxjs/toolkit";
import account from "./account";
import api from "./api";
import discovery from "./discovery";
import perks from "./perks";
import reviews from "./reviews";
import routes from "./routes";
import { keepStored, readStoredState } from "./storage";
import system from "./system";

// A part has `slices`, `storedSlices` that survive a restart, and a `start` that the first screen
// waits for. They start in this order.
const parts = [system, account, discovery, reviews, routes, perks];

const slices = parts.flatMap((part) => part.slices ?? []);
const storedSlices = parts.flatMap((part) => part.storedSlices ?? []);

const openStore = async (services) => {
  const listeners = createListenerMiddleware({ extra: services });
  const store = configureStore({
    reducer: combineSlices(api, ...slices, ...storedSlices),
    preloadedState: await readStoredState(storedSlices),
    middleware: (defaults) =>
      // The two checks walk every cached venue on every action.
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
    // By default an answer waits for the next frame before it starts to render.
    enhancers: (defaults) => defaults({ autoBatch: { type: "tick" } }),
  });

  const stops = [keepStored(store, storedSlices), listeners.clearListeners];
  const { dispatch, getState } = store;
  const close = () => {
    stops.forEach((stop) => stop());
    dispatch(api.util.resetApiState());
  };

  try {
    for (const part of parts) {
      await part.start?.({
        dispatch,
        getState,
        services,
        listen: listeners.startListening,
        onStop: (stop) => stops.push(stop),
      });
    }
  } catch (error) {
    close();
    throw error;
  }
  return { store, close };
};

export default openStore;
