import { Platform, Share } from "react-native";
import { showError } from "../utils/toast";

// Android drops `url`, so there the link rides in the message.
export const shareLink = ({ title, url }) =>
  Share.share(
    Platform.OS === "ios"
      ? { message: title, url }
      : { title, message: `${title}\n${url}` },
  ).catch(() => showError("This device couldn't share the link."));
