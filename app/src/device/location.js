import * as Location from "expo-location";

const RECENT = { maxAge: 60_000, requiredAccuracy: 200 };
const TIMEOUT_MS = 12_000;

// expo-location would wait for ever indoors.
const freshFix = (mayAsk) =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error("No position in time")),
      TIMEOUT_MS,
    );
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      maximumAge: 0,
      // Closing Android's "turn on location" dialog counts as a return to the app, which locates again.
      mayShowUserSettingsDialog: mayAsk,
    })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });

const location = {
  hasPermission: async () =>
    (await Location.getForegroundPermissionsAsync()).granted,
  askPermission: async () =>
    (await Location.requestForegroundPermissionsAsync()).granted,
  findPosition: async ({ ask = true } = {}) => {
    const { coords } =
      (await Location.getLastKnownPositionAsync(RECENT)) ??
      (await freshFix(ask));
    return { lat: coords.latitude, lng: coords.longitude };
  },
};

export default location;
