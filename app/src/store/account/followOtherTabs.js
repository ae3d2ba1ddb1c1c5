import { watchOtherTabs } from "../../device/otherTabs";
import vault from "../../device/vault";
import { sendWithToken } from "../sendRequest";
import { selectLastUser, selectUser, sessionRenewed } from "./session";
import { enterAccount } from "./signIn";
import { forgetAccount } from "./signOut";

const adoptKeptSession = () => async (dispatch, getState, extra) => {
  const kept = await vault.read();
  if (!kept) return selectLastUser(getState()) && dispatch(forgetAccount());

  const { userId, token } = kept;
  const user = selectUser(getState());
  if (user?.id === userId) return dispatch(sessionRenewed({ user, token }));

  const { data } = await sendWithToken({ url: "/me" }, token, {
    dispatch,
    getState,
    extra,
  });
  const latest = await vault.read();
  if (data && data.id === latest?.userId)
    dispatch(enterAccount({ user: data, token: latest.token }));
};

/** A browser's tabs share one session, and a mailed link signs in on a new tab. */
const followOtherTabs = ({ dispatch, onStop }) =>
  onStop(watchOtherTabs(vault.key, () => dispatch(adoptKeptSession())));

export default followOtherTabs;
