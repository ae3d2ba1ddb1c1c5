import { createSlice } from "@reduxjs/toolkit";

const connection = createSlice({
  name: "connection",
  initialState: { isOnline: true },
  reducers: {
    connectionChanged: (state, { payload }) => ({ isOnline: payload }),
  },
  selectors: { selectIsOnline: (state) => state.isOnline },
});

export const { connectionChanged } = connection.actions;
export const { selectIsOnline } = connection.selectors;
export default connection;
