import { createSelector, createSlice } from "@reduxjs/toolkit";
import { accountLeft } from "../account/session";
import { isVenueLoaded } from "./venuesApi";

const KEPT = 50;

const latestFirst = (state) =>
  Object.values(state).sort((a, b) => b.turn - a.turn);

const keep = (state, { payload: venue }) => {
  state[venue.id] = { venue, turn: (latestFirst(state)[0]?.turn ?? 0) + 1 };
  for (const old of latestFirst(state).slice(KEPT)) delete state[old.venue.id];
};

/** The last venues opened, by id, for reading offline. */
const viewed = createSlice({
  name: "viewed",
  initialState: {},
  reducers: { venueViewed: keep },
  extraReducers: (builder) =>
    builder.addCase(accountLeft, () => ({})).addMatcher(isVenueLoaded, keep),
  selectors: {
    selectViewedVenue: (state, id) => state[id]?.venue,
    selectViewedVenues: createSelector([(state) => state], (state) =>
      latestFirst(state).map(({ venue }) => venue),
    ),
  },
});

export const { venueViewed } = viewed.actions;
export const { selectViewedVenue, selectViewedVenues } = viewed.selectors;
export default viewed;
