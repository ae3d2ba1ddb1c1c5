import AsyncStorage from "@react-native-async-storage/async-storage";
import { nanoid } from "@reduxjs/toolkit";
import { watchForeground } from "../connectivity";
import { showAlert } from "../notifications";
import vault from "../vault";
import { defineBackgroundTask } from "./backgroundTask";

// The least that Android allows. iOS chooses its own moments.
const EVERY_MINUTES = 15;
const CURSOR_KEY = "morselway/alerts/cursor";

/**
 * The PushChannel that needs no vendor: it asks our server, on coming to the front and in the background.
 * register():          starts the background polling, and gives an opaque id for `pushEndpoint`
 * onMessage(listener): hands over each `{title, body, venueId}` once, and returns how to stop
 */
const createPollingChannel = (http) => {
  let polling = null;

  const collect = async (deliver) => {
    const session = await vault.read();
    if (!session) return task.stop();
    const { status, data } = await http.get("/alerts", {
      headers: { authorization: `Bearer ${session.token}` },
      params: { cursor: await AsyncStorage.getItem(CURSOR_KEY) },
    });
    if (status !== 200) return;
    if (!data.memberAlerts) return task.stop();
    if (data.alert) await deliver(data.alert);
    await AsyncStorage.setItem(CURSOR_KEY, String(data.cursor));
  };

  // Two polls at once would read one cursor, and alert twice.
  const poll = (deliver) =>
    (polling ??= collect(deliver).finally(() => (polling = null)));

  // A closed app has nobody listening, so the task shows its alert itself.
  const task = defineBackgroundTask("member-alerts", EVERY_MINUTES, () =>
    poll(showAlert),
  );

  return {
    register: async () => {
      await task.start();
      return `poll:${nanoid()}`;
    },
    onMessage: (listener) => {
      // A failed poll leaves the cursor where it was, so the next one catches up.
      const catchUp = () => poll(listener).catch(() => {});
      catchUp();
      return watchForeground((inFront) => inFront && catchUp());
    },
  };
};

export default createPollingChannel;
