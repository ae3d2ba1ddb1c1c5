import { addEventListener, configure } from "@react-native-community/netinfo";
import { AppState } from "react-native";

/** Calls back whenever the network may have come or gone. Returns how to stop. */
export const watchNetwork = (healthUrl, onChange) => {
  // Left alone, NetInfo would ping Google.
  configure({
    reachabilityUrl: healthUrl,
    reachabilityMethod: "GET",
    reachabilityTest: async () => true,
    useNativeReachability: false,
  });
  return addEventListener(onChange);
};

export const watchForeground = (onChange) => {
  const subscription = AppState.addEventListener("change", (state) =>
    onChange(state === "active"),
  );
  return () => subscription.remove();
};
