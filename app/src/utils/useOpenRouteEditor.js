import { useDispatch } from "react-redux";
import { withAccount } from "../store/account/prompt";
import { draftOpened } from "../store/routes/draft";

/** Gives `open(route)`, for a saved route or any part of a new one. A stop needs only its `venue`. */
const useOpenRouteEditor = () => {
  const dispatch = useDispatch();
  return (route) =>
    dispatch(
      withAccount({
        reason: "Sign in to build your own routes.",
        action: draftOpened(route),
        screen: { name: "RouteEditor" },
      }),
    );
};

export default useOpenRouteEditor;
