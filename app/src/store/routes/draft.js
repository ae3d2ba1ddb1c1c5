import { createSlice } from "@reduxjs/toolkit";
import { accountLeft } from "../account/session";

const BLANK = {
  id: null,
  revision: null,
  chainId: null,
  curated: false,
  withdrawn: false,
  title: "",
  theme: "other",
  district: "",
  mode: "walk",
  visibility: "private",
  startTime: null,
  // The day to show the timetable for, once the route is saved.
  date: null,
  stops: [],
  isChanged: false,
};

export const stopAt = (venue, stayMinutes = null) => ({
  venueId: venue.id,
  venue,
  stayMinutes,
});

const districtOf = ([first]) =>
  first?.venue.district ?? first?.venue.city ?? "";

/** What the Route Editor holds. It is stored, so that reloading the page loses nothing. */
const draft = createSlice({
  name: "routeDraft",
  initialState: BLANK,
  reducers: {
    draftOpened: (state, { payload: route }) => {
      for (const field of Object.keys(BLANK))
        state[field] = route[field] ?? BLANK[field];
      state.stops = state.stops.map(({ venue, stayMinutes }) =>
        stopAt(venue, stayMinutes),
      );
      state.district ||= districtOf(state.stops);
      state.isChanged = !state.id && state.stops.length > 0;
    },
    draftChanged: (state, { payload: changes }) => {
      Object.assign(state, changes, { isChanged: true });
      if (changes.stops) state.district ||= districtOf(changes.stops);
    },
    draftSaved: (state, { payload: { id, chainId } }) => ({
      ...state,
      id,
      chainId,
      isChanged: false,
    }),
  },
  extraReducers: (builder) => builder.addCase(accountLeft, () => BLANK),
});

export const { draftChanged, draftOpened, draftSaved } = draft.actions;
export const selectDraft = draft.selectSlice;

export default draft;
