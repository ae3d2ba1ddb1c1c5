import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

const show = (type, visibilityTime) => (message) => {
  Toast.show({ type, text1: message, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
};

export const showNotice = show("success", 3000);
export const showError = show("error", 6000);
export const hideToast = () => Toast.hide();
