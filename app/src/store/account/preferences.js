import { DEFAULT_PREFERENCES } from "@morselway/rules/accounts/preferences";
import { createSlice } from "@reduxjs/toolkit";
import { addEndpoints } from "../api";
import readBetweenWrites from "../queue/readBetweenWrites";
import { enqueue, selectWaitingWrite, writeSent } from "../queue/writes";
import { accountLeft, selectUser, signedIn } from "./session";

export const PREFERENCES_KEY = "preferences";

export const { preferences: preferencesEndpoint } = addEndpoints(
  [],
  (build) => ({
    preferences: build.query({
      queryFn: readBetweenWrites({ url: "/preferences" }),
    }),
  }),
).endpoints;

/** A guest's own preferences, or an account's as the server is known to hold them. */
const preferences = createSlice({
  name: "preferences",
  initialState: DEFAULT_PREFERENCES,
  reducers: { guestChose: (state, { payload }) => payload },
  extraReducers: (builder) =>
    builder
      .addCase(accountLeft, () => DEFAULT_PREFERENCES)
      .addCase(signedIn, (state, { payload }) => payload.preferences ?? state)
      .addCase(writeSent, (state, { payload }) =>
        payload.write.key === PREFERENCES_KEY ? payload.data : state,
      )
      .addMatcher(
        preferencesEndpoint.matchFulfilled,
        (state, { payload }) => payload,
      ),
});

export const selectPreferences = (state) =>
  selectWaitingWrite(state, PREFERENCES_KEY)?.request.data ??
  preferences.selectSlice(state);

export const changePreferences = (changes) => (dispatch, getState) => {
  const data = { ...selectPreferences(getState()), ...changes };
  dispatch(
    selectUser(getState())
      ? enqueue({
          key: PREFERENCES_KEY,
          request: { method: "PUT", url: "/preferences", data },
        })
      : preferences.actions.guestChose(data),
  );
};

export default preferences;
