import { showNotice } from "../utils/toast";

const tapWatchers = new Set();

export const NOTIFICATION_HELP =
  "This browser isn't letting Morselway notify you. Allow notifications in its site settings, then turn alerts on.";

export const mayNotify = async () =>
  window.Notification?.permission === "granted";

export const askToNotify = async () =>
  (await window.Notification?.requestPermission()) === "granted";

export const showAlert = async ({ title, body, venueId }) => {
  try {
    const notification = new Notification(title, { body, tag: venueId });
    notification.onclick = () => {
      window.focus();
      notification.close();
      tapWatchers.forEach((onTap) => onTap(venueId));
    };
  } catch {
    // Browsers on phones let only a service worker notify.
    showNotice(title);
  }
};

export const watchAlertTaps = (onTap) => {
  tapWatchers.add(onTap);
  return () => tapWatchers.delete(onTap);
};
