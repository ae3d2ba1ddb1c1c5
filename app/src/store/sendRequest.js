import {
  deletionNoticed,
  selectToken,
  selectUser,
  sessionLapsed,
} from "./account/session";
import { connectionChanged, selectIsOnline } from "./connection";

export const NO_ANSWER = {
  status: 0,
  code: "offline",
  message: "Morselway can't be reached. Check your connection.",
};
const UNEXPLAINED = {
  code: "server_error",
  message: "Something went wrong on our side. Try again.",
};
const SIGNED_OUT = {
  status: 401,
  code: "sign_in_needed",
  message: "Sign in to do that.",
};

// What a proxy says when our server is not behind it.
const isGatewayAlone = ({ status, data }) => status >= 502 && !data?.code;

export const sendWithToken = async (
  request,
  token,
  { dispatch, getState, signal, extra: { http } },
) => {
  const noteConnection = (isOnline) => {
    if (isOnline !== selectIsOnline(getState()))
      dispatch(connectionChanged(isOnline));
  };
  const headers = {
    ...request.headers,
    ...(token && { Authorization: `Bearer ${token}` }),
  };

  const answer = await http
    .request({ signal, ...request, headers })
    .catch((error) => {
      if (!error.isAxiosError) throw error;
    });
  if (!answer || isGatewayAlone(answer)) {
    if (!signal?.aborted) noteConnection(false);
    return { error: NO_ANSWER };
  }
  noteConnection(true);
  const { status, data } = answer;
  return status < 400
    ? { data }
    : { error: { ...(data?.message ? data : UNEXPLAINED), status } };
};

/** Sends an axios request. It gives `{data}`, or `{error: {status, code, message}}` fit to show. */
const sendRequest = async (request, store) => {
  const { dispatch, getState } = store;
  const sender = selectUser(getState());
  const token = selectToken(getState());
  const result = await sendWithToken(request, token, store);
  if (!sender) return result;

  if (result.error?.status === 401 && token === selectToken(getState())) {
    const isDeleted = result.error.code === "account_deleted";
    dispatch(isDeleted ? deletionNoticed() : sessionLapsed());
  }
  if (selectUser(getState())?.id === sender.id) return result;

  // Nobody else may see the sender's answer. A read is asked again for whoever is here now.
  const isRead = (request.method ?? "GET").toUpperCase() === "GET";
  return isRead ? sendRequest(request, store) : { error: SIGNED_OUT };
};

export default sendRequest;
