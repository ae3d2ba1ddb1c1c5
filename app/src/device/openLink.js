import { openURL } from "expo-linking";
import { showError } from "../utils/toast";

export const openLink = (url) =>
  openURL(url).catch(() => showError("No app on this device can open that."));
