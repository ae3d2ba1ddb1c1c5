import * as Notifications from "expo-notifications";

const CHANNEL_ID = "member-alerts";

export const NOTIFICATION_HELP =
  "Notifications are off for Morselway. Allow them in Settings, then turn alerts on.";

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

// Android shows neither its prompt nor an alert until a channel exists. iOS ignores this.
const openChannel = () =>
  Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "New member businesses",
    importance: Notifications.AndroidImportance.DEFAULT,
  });

export const mayNotify = async () =>
  (await Notifications.getPermissionsAsync()).granted;

export const askToNotify = async () => {
  await openChannel();
  return (await Notifications.requestPermissionsAsync()).granted;
};

export const showAlert = async ({ title, body, venueId }) => {
  await openChannel();
  await Notifications.scheduleNotificationAsync({
    content: { title, body, data: { venueId } },
    trigger: { channelId: CHANNEL_ID },
  });
};

/** Calls back with the venue of each tapped alert, also one that started the app. Returns how to stop. */
export const watchAlertTaps = (onTap) => {
  const follow = (response) => {
    const venueId = response?.notification.request.content.data?.venueId;
    if (!venueId) return;
    Notifications.clearLastNotificationResponse();
    onTap(venueId);
  };
  follow(Notifications.getLastNotificationResponse());
  const subscription =
    Notifications.addNotificationResponseReceivedListener(follow);
  return () => subscription.remove();
};
