import { createAction, createSlice, isAnyOf } from "@reduxjs/toolkit";

export const signedIn = createAction("session/signedIn");
export const sessionRenewed = createAction("session/renewed");
export const userChanged = createAction("session/userChanged");

/** The server no longer takes the token. The account's data stays, for its next sign-in. */
export const sessionLapsed = createAction("session/lapsed");

/** The server says that the account was deleted, on another device. */
export const deletionNoticed = createAction("session/deletionNoticed");

/** The account has left this device. Every slice that holds its data empties itself. */
export const accountLeft = createAction("session/accountLeft");

/** The account whose data is on this device. */
export const account = createSlice({
  name: "account",
  initialState: { user: null },
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(accountLeft, () => ({ user: null }))
      .addCase(userChanged, ({ user }, { payload }) => ({
        user: user && { ...user, ...payload },
      }))
      .addMatcher(isAnyOf(signedIn, sessionRenewed), (state, { payload }) => ({
        user: payload.user,
      })),
});

/** Stored in the vault, apart from everything else. */
export const session = createSlice({
  name: "session",
  initialState: { token: null },
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addMatcher(isAnyOf(signedIn, sessionRenewed), (state, { payload }) => ({
        token: payload.token,
      }))
      .addMatcher(isAnyOf(sessionLapsed, accountLeft), () => ({ token: null })),
});

export const selectToken = (state) => state.session.token;

export const selectLastUser = (state) => state.account.user;

/** Null for a guest. */
export const selectUser = (state) =>
  selectToken(state) ? selectLastUser(state) : null;
