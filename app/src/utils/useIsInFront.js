import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { watchForeground } from "../device/connectivity";

/** Whether this screen is the one on show, in an app that is on show. */
const useIsInFront = () => {
  const [isAppInFront, setIsAppInFront] = useState(true);
  useEffect(() => watchForeground(setIsAppInFront), []);
  return useIsFocused() && isAppInFront;
};

export default useIsInFront;
