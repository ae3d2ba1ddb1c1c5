import { act, fireEvent, screen } from "@testing-library/react-native";
import {
  BackgroundTaskResult,
  registerTaskAsync,
  unregisterTaskAsync,
} from "expo-background-task";
import * as Notifications from "expo-notifications";
import { defineTask } from "expo-task-manager";
import createPollingChannel from "../../src/device/push/pollingChannel";
import { createFakeApi } from "../support/fakeApi";
import { renderApp, wait } from "../support/renderApp";
import { signIn } from "../support/signIn";
import { makeVenue } from "../support/venues";
import { moveAppTo } from "./appState";

const SUBSCRIBE = "PUT /alerts/subscription";
const ALERT = {
  title: "New member: Bao House in Eastwick",
  body: "Free tea",
  venueId: "bao-house",
};
const TAP = {
  notification: { request: { content: { data: { venueId: ALERT.venueId } } } },
};

const setUp = async ({ granted = true, memberAlerts = false } = {}) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted });
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted });
  const api = createFakeApi();
  api.data.venues = [makeVenue({ name: "Bao House" })];
  await signIn(api, { memberAlerts });
  return { api, push: createPollingChannel(api.http), path: "/settings" };
};

const toggle = () => screen.getByLabelText("Member alerts");
// Android's native switch calls its value `on`.
const isOn = () => toggle().props.value ?? toggle().props.on;
const turn = async (on) => {
  fireEvent(toggle(), "valueChange", on);
  await wait();
};
const shown = () =>
  Notifications.scheduleNotificationAsync.mock.calls.map(
    ([{ content }]) => content.title,
  );
const wakeInBackground = () => defineTask.mock.lastCall[1]();

test("alerts arrive once on coming to the front, until they are turned off", async () => {
  const api = await renderApp(await setUp());
  expect(api.received("GET /alerts")).toEqual([]);
  await turn(true);
  expect(api.received(SUBSCRIBE)[0].body).toEqual({
    memberAlerts: true,
    pushEndpoint: expect.any(String),
  });
  expect(registerTaskAsync).toHaveBeenCalledWith("member-alerts", {
    minimumInterval: 15,
  });

  api.data.alerts.push(ALERT);
  await moveAppTo("active");
  await moveAppTo("active");
  await turn(false);
  api.data.alerts.push({ ...ALERT, title: "Another" });
  await moveAppTo("active");
  expect(shown()).toEqual([ALERT.title]);
});

test("a denial turns the switch off and shows a note", async () => {
  const api = await renderApp(await setUp({ granted: false }));
  expect(screen.queryByText(/Notifications are off/)).toBeNull();
  await turn(true);
  expect(isOn()).toBe(false);
  expect(screen.getByText(/Notifications are off/)).toBeOnTheScreen();
  expect(api.received(SUBSCRIBE)).toEqual([]);
});

test("so does a permission that is taken away later", async () => {
  await renderApp(await setUp({ memberAlerts: true }));
  expect(isOn()).toBe(true);
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });
  await moveAppTo("active");
  expect(isOn()).toBe(false);
  expect(screen.getByText(/Notifications are off/)).toBeOnTheScreen();
});

test("a closed app alerts once, loses nothing offline, and stops when the account opts out", async () => {
  const { api } = await setUp();
  api.data.alerts.push(ALERT);
  api.isReachable = false;
  expect(await wakeInBackground()).toBe(BackgroundTaskResult.Failed);

  api.isReachable = true;
  await Promise.all([wakeInBackground(), wakeInBackground()]);
  expect(await wakeInBackground()).toBe(BackgroundTaskResult.Success);
  expect(shown()).toEqual([ALERT.title]);

  api.on("GET /alerts", {}, () => ({
    alert: null,
    cursor: 1,
    memberAlerts: false,
  }));
  await wakeInBackground();
  expect(unregisterTaskAsync).toHaveBeenCalledTimes(1);
});

test("a tap opens the venue", async () => {
  await renderApp(await setUp());
  act(() =>
    Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](TAP),
  );
  expect(
    await screen.findByRole("heading", { name: "Bao House" }),
  ).toBeOnTheScreen();
});

test("so does the tap that starts the app", async () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(TAP);
  await renderApp({ ...(await setUp()), path: null });
  expect(
    await screen.findByRole("heading", { name: "Bao House" }),
  ).toBeOnTheScreen();
});
