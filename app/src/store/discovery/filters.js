import { createSelector, createSlice } from "@reduxjs/toolkit";
import { skipToken } from "@reduxjs/toolkit/query";
import { selectPreferences } from "../account/preferences";
import { selectCentre } from "./place";

export const NO_FILTERS = {
  cuisine: [],
  budget: [],
  atmosphere: [],
  tags: [],
  matchAll: false,
  openNow: false,
};

const filters = createSlice({
  name: "filters",
  // Until the slider moves, the radius is the preferred one.
  initialState: { ...NO_FILTERS, q: "", sort: "distance", radiusKm: null },
  reducers: {
    filtersChanged: (state, { payload }) => void Object.assign(state, payload),
  },
});

export const { filtersChanged } = filters.actions;

export const selectFilters = createSelector(
  [filters.selectSlice, selectPreferences],
  (chosen, preferences) => ({
    ...chosen,
    radiusKm: chosen.radiusKm ?? preferences.radiusKm,
  }),
);

/** What Discover is asking the server for. */
export const selectSearch = createSelector(
  [selectFilters, selectCentre, selectPreferences],
  (chosen, centre, preferences) =>
    centre ? { ...centre, ...chosen, prefer: preferences.tags } : skipToken,
);

export default filters;
