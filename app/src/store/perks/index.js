import { watchForeground } from "../../device/connectivity";
import { watchAlertTaps } from "../../device/notifications";
import navigationRef from "../../navigation/navigationRef";
import alerts, { readPermission, receiveAlerts } from "./alerts";
import card, { gapEnded } from "./card";

const openVenue = (id) => {
  const open = () => navigationRef.navigate("VenueDetail", { id });
  if (navigationRef.isReady()) return open();
  const stopWaiting = navigationRef.addListener("ready", () => {
    stopWaiting();
    open();
  });
};

export default {
  slices: [alerts],
  storedSlices: [card],
  start: (app) => {
    const { dispatch, onStop } = app;
    const resume = (wasClosed) => {
      dispatch(gapEnded({ wasClosed }));
      dispatch(readPermission());
    };
    receiveAlerts(app);
    resume(true);
    onStop(watchForeground((inFront) => inFront && resume(false)));
    onStop(watchAlertTaps(openVenue));
  },
};
