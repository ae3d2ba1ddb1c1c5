import { createSlice } from "@reduxjs/toolkit";
import navigationRef from "../../navigation/navigationRef";
import { selectUser, sessionLapsed } from "./session";

// After this long, a sign-in no longer has to do with what was tapped.
const PATIENCE_MS = 60 * 60 * 1000;

const NOTHING_ASKED = { intent: null, mailedTo: null, touchedAt: 0 };

/** A sign-in under way. It is stored, since the app may be killed while its user reads their mail. */
const prompt = createSlice({
  name: "signInPrompt",
  initialState: NOTHING_ASKED,
  reducers: {
    promptChanged: {
      prepare: (changes) => ({
        payload: { ...changes, touchedAt: Date.now() },
      }),
      reducer: (state, { payload }) => ({ ...state, ...payload }),
    },
    promptClosed: () => NOTHING_ASKED,
  },
});

const { promptChanged, promptClosed } = prompt.actions;

export const selectPrompt = prompt.selectSlice;

/** The address whose code is awaited, or null. */
export const awaitCodeAt = (mailedTo) => promptChanged({ mailedTo });

const openScreens = () => navigationRef.getRootState()?.routes ?? [];

const isOpen = (screenName) =>
  openScreens().some(({ name }) => name === screenName);

const open = ({ name, params }) => navigationRef.navigate(name, params);

const carryOut = ({ action, screen }, dispatch) => {
  if (action) dispatch(action);
  if (screen) open(screen);
};

/**
 * Does what needs an account: at once, or after the guest has signed in.
 * reason: a sentence for the prompt
 * action: a plain Redux action to dispatch
 * screen: a `{name, params}` to open
 */
export const withAccount = (intent) => (dispatch, getState) => {
  if (selectUser(getState())) return carryOut(intent, dispatch);
  const { name, params } = openScreens().at(-1);
  dispatch(promptChanged({ intent: { ...intent, origin: { name, params } } }));
  open({ name: "SignIn" });
};

const closePrompt = () => (dispatch, getState) => {
  const { intent } = selectPrompt(getState());
  dispatch(promptClosed());
  if (!intent || !selectUser(getState())) return;
  if (intent.origin && !isOpen(intent.origin.name)) open(intent.origin);
  carryOut(intent, dispatch);
};

const reopenPrompt = () => (dispatch, getState) => {
  const { intent, mailedTo } = selectPrompt(getState());
  const wasOpenedByLink = openScreens().length > 1;
  if (intent?.isLapse || (mailedTo && !wasOpenedByLink))
    open({ name: "SignIn" });
};

export const watchPrompt = ({ dispatch, getState, listen, onStop }) => {
  const { mailedTo, touchedAt } = selectPrompt(getState());
  if (!mailedTo || Date.now() - touchedAt > PATIENCE_MS)
    dispatch(promptClosed());

  let wasOpen = false;
  const noteScreens = () => {
    const hasClosed = wasOpen && !isOpen("SignIn");
    wasOpen = isOpen("SignIn");
    if (hasClosed) dispatch(closePrompt());
  };
  onStop(navigationRef.addListener("state", noteScreens));
  onStop(navigationRef.addListener("ready", () => dispatch(reopenPrompt())));

  listen({
    actionCreator: sessionLapsed,
    effect: () => {
      dispatch(
        promptChanged({
          intent: {
            reason: "Your session has ended. Sign in again to carry on.",
            isLapse: true,
          },
        }),
      );
      if (navigationRef.isReady()) open({ name: "SignIn" });
    },
  });
};

export default prompt;
