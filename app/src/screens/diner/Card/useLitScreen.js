import { useEffect } from "react";
import { lightUpScreen } from "../../../device/brightness";

// Changes take turns, or a quick return would take full brightness for the level to go back to.
let lastChange = Promise.resolve();

// The card still scans on a device that refuses.
const inTurn = (change) =>
  (lastChange = lastChange.then(change).catch(() => {}));

const useLitScreen = (isLit) =>
  useEffect(() => {
    if (!isLit) return;
    const lighting = inTurn(lightUpScreen);
    return () => void inTurn(() => lighting.then((restore) => restore?.()));
  }, [isLit]);

export default useLitScreen;
