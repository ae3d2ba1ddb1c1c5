import { connectionChanged, selectIsOnline } from "./connection";

const NO_ANSWER = {
  status: 0,
  code: "offline",
  message: "Morselway can't be reached. Check your connection.",
};
const UNEXPLAINED = {
  code: "server_error",
  message: "Something went wrong on our side. Try again.",
};

/** Sends an axios request. It gives `{data}`, or `{error: {status, code, message}}` fit to show. */
const sendRequest = async (
  request,
  { dispatch, getState, signal, extra: { http } },
) => {
  const noteConnection = (isOnline) => {
    if (isOnline !== selectIsOnline(getState()))
      dispatch(connectionChanged(isOnline));
  };

  try {
    const { status, data } = await http.request({ signal, ...request });
    noteConnection(true);
    return status < 400
      ? { data }
      : { error: { ...(data?.message ? data : UNEXPLAINED), status } };
  } catch (error) {
    if (!error.isAxiosError) throw error;
    if (!signal?.aborted) noteConnection(false);
    return { error: NO_ANSWER };
  }
};

export default sendRequest;
