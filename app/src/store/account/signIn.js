import vault from "../../device/vault";
import { showError } from "../../utils/toast";
import api, { addEndpoints } from "../api";
import { followConfig } from "../config";
import { selectWaitingWrites, writesDropped } from "../queue/writes";
import sendRequest from "../sendRequest";
import followAccount from "./followAccount";
import { changePreferences } from "./preferences";
import {
  accountLeft,
  selectLastUser,
  selectUser,
  sessionRenewed,
  signedIn,
} from "./session";

const { renewal } = addEndpoints([], (build) => ({
  renewal: build.query({
    query: () => ({ method: "POST", url: "/auth/renew", data: {} }),
  }),
})).endpoints;

/** Renews the session, which also brings the user's current name and role. */
export const useRenewalQuery = renewal.useQuery;

const keepInVault = ({ user, token }) =>
  vault
    .write({ userId: user.id, token })
    .catch(() =>
      showError(
        "This device couldn't keep your sign-in, so it will ask again next time.",
      ),
    );

const clearAccount = (dispatch) => {
  dispatch(accountLeft());
  dispatch(api.util.resetApiState());
  dispatch(followConfig());
};

/** Takes the answer of `POST /auth/token`. */
export const beginSession = (granted) => async (dispatch, getState) => {
  await keepInVault(granted);
  const lastUser = selectLastUser(getState());
  if (lastUser && lastUser.id !== granted.user.id) clearAccount(dispatch);
  dispatch(signedIn(granted));
  // A new account takes over what the guest chose.
  if (!granted.preferences) dispatch(changePreferences({}));
  // Whatever was read as a guest is read again, as after a reconnection.
  dispatch(api.internalActions.onOnline());
};

/** Removes the account and its unsent writes from this device. */
export const forgetAccount = () => async (dispatch, getState) => {
  dispatch(writesDropped(selectWaitingWrites(getState())));
  clearAccount(dispatch);
  await vault.clear();
};

/** Doesn't wait for the server, so it works offline. The token is then gone from the only place that had it. */
export const signOut = () => (dispatch, getState, extra) => {
  sendRequest(
    { method: "POST", url: "/auth/sign-out", data: {} },
    { dispatch, getState, extra },
  );
  return dispatch(forgetAccount());
};

export const restoreSession = async (app) => {
  const { dispatch, getState, listen } = app;
  const user = selectLastUser(getState());
  // A keychain can outlive a reinstall, or be unreadable after a restored backup.
  const kept = user && (await vault.read().catch(() => null));
  if (kept && kept.userId === user.id)
    dispatch(signedIn({ user, token: kept.token }));

  listen({
    matcher: renewal.matchFulfilled,
    effect: async ({ payload: renewed }) => {
      if (renewed.user.id !== selectUser(getState())?.id) return;
      dispatch(sessionRenewed(renewed));
      await keepInVault(renewed);
    },
  });
  followAccount(app, renewal);
};
