import { watchForeground } from "../../device/connectivity";
import { selectPreferences } from "../account/preferences";
import filters, { filtersChanged } from "./filters";
import { deviceLocation, locate, place } from "./place";
import viewed from "./viewed";

export default {
  slices: [deviceLocation, filters],
  storedSlices: [place, viewed],
  start: ({ dispatch, listen, onStop }) => {
    dispatch(locate({ ask: false }));
    onStop(
      watchForeground((inFront) => inFront && dispatch(locate({ ask: false }))),
    );
    listen({
      predicate: (action, state, before) =>
        selectPreferences(state).radiusKm !==
        selectPreferences(before).radiusKm,
      effect: () => dispatch(filtersChanged({ radiusKm: null })),
    });
  },
};
