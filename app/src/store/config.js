import { createSlice } from "@reduxjs/toolkit";
import { addEndpoints } from "./api";

const { endpoints } = addEndpoints([], (build) => ({
  config: build.query({ query: () => ({ url: "/config" }) }),
}));

/** What the server has set up, as last heard. */
const config = createSlice({
  name: "config",
  initialState: { known: null },
  reducers: {},
  extraReducers: (builder) =>
    builder.addMatcher(
      endpoints.config.matchFulfilled,
      (state, { payload }) => ({ known: payload }),
    ),
  selectors: { selectConfig: (state) => state.known },
});

export const followConfig = () =>
  endpoints.config.initiate(undefined, {
    subscriptionOptions: { refetchOnFocus: true },
  });
export const { selectConfig } = config.selectors;
export default config;
