import vault, { vaultAt } from "../../device/vault";
import { showError } from "../../utils/toast";
import api from "../api";
import { followConfig } from "../config";
import { connectionChanged } from "../connection";
import { selectWaitingWrites, writesDropped } from "../queue/writes";
import { sendWithToken } from "../sendRequest";
import { accountLeft, deletionNoticed, selectToken } from "./session";

// The token of a session that the server has yet to end.
const owedSignOut = vaultAt("morselway.owedSignOut");

export const clearAccount = () => (dispatch) => {
  dispatch(accountLeft());
  dispatch(api.util.resetApiState());
  dispatch(followConfig());
};

/** Removes the account, its session and its unsent writes from this device. */
export const forgetAccount = () => async (dispatch, getState) => {
  dispatch(writesDropped(selectWaitingWrites(getState())));
  dispatch(clearAccount());
  await vault.clear();
};

const sendSignOut = () => async (dispatch, getState, extra) => {
  const token = await owedSignOut.read();
  if (!token) return;
  const request = { method: "POST", url: "/auth/sign-out", data: {} };
  const { error } = await sendWithToken(request, token, {
    dispatch,
    getState,
    extra,
  });
  if (!error || error.status === 401) await owedSignOut.clear();
};

/** Works offline too: the server is then told once it can be reached. */
export const signOut = () => async (dispatch, getState) => {
  await Promise.all([
    owedSignOut.write(selectToken(getState())),
    dispatch(forgetAccount()),
  ]);
  await dispatch(sendSignOut());
};

export const watchSignOuts = ({ dispatch, listen }) => {
  dispatch(sendSignOut());
  listen({
    actionCreator: deletionNoticed,
    effect: () => {
      showError("Your account was deleted, so this device has forgotten it.");
      return dispatch(forgetAccount());
    },
  });
  listen({
    actionCreator: connectionChanged,
    effect: ({ payload: isOnline }) => isOnline && dispatch(sendSignOut()),
  });
};
