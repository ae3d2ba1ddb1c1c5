import { createSlice } from "@reduxjs/toolkit";

const session = createSlice({
  name: "session",
  initialState: { user: null },
  reducers: {},
  selectors: { selectUser: (state) => state.user },
});

export const { selectUser } = session.selectors;
export default session;
