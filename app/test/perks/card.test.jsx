import { randomUUID } from "node:crypto";
import { screen } from "@testing-library/react-native";
import * as Brightness from "expo-brightness";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Platform } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { Path } from "react-native-svg";
import { makeCardToken } from "../support/endpoints/perks";
import { createFakeApi } from "../support/fakeApi";
import { renderApp, tap, wait } from "../support/renderApp";
import { signIn } from "../support/signIn";
import { makeVenue } from "../support/venues";
import { moveAppTo } from "./appState";

const HOUR_MS = 3_600_000;
const TAB = Platform.OS === "ios" ? "button" : "tab";

const openCard = async (api = createFakeApi()) => {
  await signIn(api);
  await renderApp({ api, path: "/card" });
  await screen.findByLabelText("Your member QR code");
  return api;
};

const qrCode = () => screen.UNSAFE_getByType(QRCode);
const isMarked = () => screen.queryByText("Connect to refresh") !== null;

test("the card shows the name, counts down and renews its code each minute", async () => {
  await openCard();
  expect(screen.getByText("Ana Lima")).toBeOnTheScreen();
  await wait(45_200);
  expect(screen.getByText("New code in 15 s")).toBeOnTheScreen();
  expect(qrCode().props.value).toBe(makeCardToken("ana", 1));

  await wait(16_000);
  await wait();
  expect(qrCode().props.value).toBe(makeCardToken("ana", 2));
  const modulePoints = qrCode().findByType(Path).props.strokeWidth;
  expect(qrCode().props.quietZone / modulePoints).toBeCloseTo(4);
});

test.each([0, HOUR_MS, -HOUR_MS])(
  "offline it is marked after 120 s, with the clock moved by %i ms",
  async (shift) => {
    const api = await openCard();
    api.isReachable = false;
    jest.setSystemTime(Date.now() + shift);
    await wait(115_000);
    expect(isMarked()).toBe(false);
    await wait(6000);
    expect(isMarked()).toBe(true);
    expect(qrCode().props.value).toBe(makeCardToken("ana", 1));

    api.isReachable = true;
    await wait(5000);
    await wait();
    expect(isMarked()).toBe(false);
    expect(qrCode().props.value).toBe(makeCardToken("ana", 2));
  },
);

test("time that the phone slept through counts", async () => {
  const api = await openCard();
  api.isReachable = false;
  await moveAppTo("background");
  jest.setSystemTime(Date.now() + 180_000);
  await moveAppTo("active");
  expect(isMarked()).toBe(true);
});

test.each([
  [30_000, false],
  [180_000, true],
  [-HOUR_MS, true],
])(
  "restarted offline %i ms later, the code shows (marked: %s)",
  async (later, marked) => {
    const api = await openCard();
    screen.unmount();
    api.isReachable = false;
    jest.setSystemTime(Date.now() + later);
    await renderApp({ api, path: "/card" });
    await screen.findByLabelText("Your member QR code");
    expect(isMarked()).toBe(marked);
  },
);

test("the screen is bright and awake only while the card is in front", async () => {
  const phone = { brightness: 0.3, isAwake: false };
  const set = (changes) => async () => void Object.assign(phone, changes);
  Brightness.getBrightnessAsync.mockImplementation(
    async () => phone.brightness,
  );
  Brightness.setBrightnessAsync.mockImplementation(
    async (value) => (phone.brightness = value),
  );
  Brightness.restoreSystemBrightnessAsync.mockImplementation(
    set(Platform.OS === "android" && { brightness: 0.3 }),
  );
  activateKeepAwakeAsync.mockImplementation(set({ isAwake: true }));
  deactivateKeepAwake.mockImplementation(set({ isAwake: false }));

  await openCard();
  expect(phone).toEqual({ brightness: 1, isAwake: true });
  await moveAppTo("inactive");
  expect(phone).toEqual({ brightness: 0.3, isAwake: false });
  await moveAppTo("active");
  expect(phone).toEqual({ brightness: 1, isAwake: true });
  await tap("Profile", TAB);
  expect(phone).toEqual({ brightness: 0.3, isAwake: false });
});

test("a redemption replaces the spent code and joins the history", async () => {
  const api = createFakeApi();
  api.data.venues = [makeVenue({ name: "Bao House", perk: "Free tea" })];
  await openCard(api);
  expect(await screen.findByText("Free tea")).toBeOnTheScreen();
  await tap("Perk history", "tab");
  expect(
    await screen.findByText("Your first perk is waiting"),
  ).toBeOnTheScreen();

  api.data.redemptions = [
    {
      id: randomUUID(),
      perkText: "Free tea",
      venueId: "bao-house",
      venueName: "Bao House",
      venueDay: "2027-01-09",
      at: new Date(),
    },
  ];
  await wait(4000);
  expect(await screen.findByText("Bao House · 9 Jan 2027")).toBeOnTheScreen();
  expect(qrCode().props.value).toBe(makeCardToken("ana", 2));
});
