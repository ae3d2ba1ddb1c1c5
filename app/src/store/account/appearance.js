import { createSlice } from "@reduxjs/toolkit";

const appearance = createSlice({
  name: "appearance",
  initialState: { chosen: "system" },
  reducers: { appearanceChosen: (state, { payload }) => ({ chosen: payload }) },
  selectors: { selectAppearance: (state) => state.chosen },
});

export const { appearanceChosen } = appearance.actions;
export const { selectAppearance } = appearance.selectors;
export default appearance;
