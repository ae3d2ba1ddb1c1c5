import { createSlice } from "@reduxjs/toolkit";

const preferences = createSlice({
  name: "preferences",
  initialState: { tags: [], cuisines: [], budget: null, radiusKm: 2 },
  reducers: {
    changePreferences: (state, { payload }) => ({ ...state, ...payload }),
  },
  selectors: { selectPreferences: (state) => state },
});

export const { changePreferences } = preferences.actions;
export const { selectPreferences } = preferences.selectors;
export default preferences;
