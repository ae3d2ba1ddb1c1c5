import * as Location from "expo-location";

const RECENT = { maxAge: 60_000, requiredAccuracy: 200 };
const TIMEOUT_MS = 12_000;

// expo-location would wait for ever indoors.
const freshFix = () =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error("No position in time")),
      TIMEOUT_MS,
    );
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      maximumAge: 0,
    })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });

const location = {
  hasPermission: async () =>
    (await Location.getForegroundPermissionsAsync()).granted,
  askPermission: async () =>
    (await Location.requestForegroundPermissionsAsync()).granted,
  findPosition: async () => {
    const { coords } =
      (await Location.getLastKnownPositionAsync(RECENT)) ?? (await freshFix());
    return { lat: coords.latitude, lng: coords.longitude };
  },
};

export default location;
