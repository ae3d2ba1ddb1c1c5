import { selectUser, signedIn } from "./session";

/** For a part's `start`: reads `endpoint` at sign-in, start, reconnection and return to the app. */
const followAccount = ({ dispatch, getState, listen }, endpoint) => {
  const follow = () => {
    dispatch(
      endpoint.initiate(undefined, {
        forceRefetch: true,
        subscriptionOptions: { refetchOnFocus: true },
      }),
    );
  };
  listen({ actionCreator: signedIn, effect: follow });
  if (selectUser(getState())) follow();
};

export default followAccount;
