import vault from "../../device/vault";
import { showError } from "../../utils/toast";
import { addEndpoints } from "../api";
import { connectionChanged } from "../connection";
import followAccount from "./followAccount";
import { changePreferences } from "./preferences";
import {
  selectLastUser,
  selectUser,
  sessionRenewed,
  signedIn,
} from "./session";
import { clearAccount } from "./signOut";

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

export const enterAccount = (granted) => (dispatch, getState) => {
  const lastUser = selectLastUser(getState());
  if (lastUser && lastUser.id !== granted.user.id) dispatch(clearAccount());

  dispatch(signedIn(granted));
  // Whatever was read as a guest is read again, as after a reconnection.
  dispatch(connectionChanged(true));
};

/** Takes the answer of `POST /auth/token`. */
export const beginSession = (granted) => async (dispatch) => {
  await keepInVault(granted);
  dispatch(enterAccount(granted));
  // A new account takes over what the guest chose.
  if (!granted.preferences) dispatch(changePreferences({}));
};

export const restoreSession = async (app) => {
  const { dispatch, getState, listen } = app;
  const user = selectLastUser(getState());
  // A keychain outlives a reinstall, so its session counts only beside the stored user.
  const kept = user && (await vault.read());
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
