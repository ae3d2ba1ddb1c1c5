import { createSlice } from "@reduxjs/toolkit";
import { accountLeft } from "../account/session";

const BLANK = {
  photo: null,
  food: 0,
  service: 0,
  value: 0,
  text: "",
  tags: [],
};

/** Unsent reviews, by venue id. */
const drafts = createSlice({
  name: "reviewDrafts",
  initialState: {},
  reducers: {
    draftChanged: (state, { payload: { venueId, ...changes } }) => {
      state[venueId] = { ...BLANK, ...state[venueId], ...changes };
    },
    draftSent: (state, { payload: venueId }) => {
      delete state[venueId];
    },
  },
  extraReducers: (builder) => builder.addCase(accountLeft, () => ({})),
  selectors: { selectDraft: (state, venueId) => state[venueId] ?? BLANK },
});

export const { draftChanged, draftSent } = drafts.actions;
export const { selectDraft } = drafts.selectors;
export default drafts;
