import { appleMapsUrl, googleMapsUrl } from "@morselway/rules/mapLinks";
import { Platform } from "react-native";
import { openLink } from "./openLink";

/** Hands off to the device's maps app. `mode` is walk, drive, or left to that app. */
export const openDirections = (destination, mode) =>
  openLink(
    (Platform.OS === "ios" ? appleMapsUrl : googleMapsUrl)(destination, mode),
  );
