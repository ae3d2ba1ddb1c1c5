import { useEffect, useState } from "react";
import QueryState from "../components/molecules/QueryState/QueryState";
import Screen from "../components/molecules/Screen/Screen";
import { NO_ANSWER } from "../store/sendRequest";

// Reanimated and the gesture handler are a quarter of the script, and three screens use them.
// A browser fetches those after the first screen, all at once so that they share no eager chunk.
const LOAD_AHEAD_MS = 1000;

let loaded = null;

const load = async () => {
  loaded ??= await import("./animatedScreens");
  return loaded;
};

/** Has them ready before they are wanted, or the connection goes. */
export const useLoadAhead = () =>
  useEffect(() => {
    // Opening one tries again, and says what went wrong.
    const timer = setTimeout(() => load().catch(() => {}), LOAD_AHEAD_MS);
    return () => clearTimeout(timer);
  }, []);

/** The screen that animatedScreens.js exports under `name`. */
export const deferred = (name) => {
  const Deferred = (props) => {
    const [screens, setScreens] = useState(loaded);
    const [error, setError] = useState(null);
    useEffect(() => {
      if (!screens && !error)
        load().then(setScreens, () => setError(NO_ANSWER));
    }, [screens, error]);

    if (!screens) {
      return (
        <Screen title="Morselway">
          <QueryState query={{ error, refetch: () => setError(null) }} />
        </Screen>
      );
    }
    const { Gestures, [name]: Loaded } = screens;
    return (
      <Gestures>
        <Loaded {...props} />
      </Gestures>
    );
  };
  return Deferred;
};
