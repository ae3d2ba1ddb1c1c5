import { randomUUID } from "node:crypto";
import {
  cardToken,
  confirmation,
  scanPreview,
} from "@morselway/rules/perks/redemptions";
import { act, screen } from "@testing-library/react-native";
import { Camera } from "expo-camera";
import { Linking } from "react-native";
import { makeBusiness, makeCardToken } from "../support/endpoints/perks";
import { createFakeApi, refusal } from "../support/fakeApi";
import { renderApp, tap, type, wait } from "../support/renderApp";
import { signIn } from "../support/signIn";
import { makeVenue } from "../support/venues";
import { moveAppTo } from "./appState";

const PREVIEW = "POST /redemptions/preview";
const CONFIRM = "POST /redemptions";
const GRANTED = { status: "granted", granted: true };
const [NORA, OMAR] = [makeCardToken("Nora"), makeCardToken("Omar")];

const openScanner = async (permission = GRANTED) => {
  const api = createFakeApi();
  const business = makeBusiness(makeVenue());
  const offerFor = ({ token }) => ({
    ...business,
    displayName: /-([a-z]+)/i.exec(token)[1],
    usedToday: 0,
    scanId: randomUUID(),
  });
  api.data.businesses = [business];
  api.on(PREVIEW, { body: cardToken, response: scanPreview }, ({ body }) =>
    offerFor(body),
  );
  api.on(CONFIRM, { body: confirmation }, ({ body }) => {
    api.data.redemptions.unshift({
      ...offerFor(body),
      id: body.scanId,
      at: new Date("2027-01-09T11:30Z"),
    });
    return api.data.redemptions[0];
  });
  Camera.getCameraPermissionsAsync.mockResolvedValue(permission);
  await signIn(api, { role: "staff", staffBusinessId: business.id });
  await renderApp({ api, path: "/scanner" });
  await wait();
  return api;
};

const camera = () => screen.UNSAFE_getByType("CameraView").props;
const heading = (name) => screen.getByRole("heading", { name });

const film = async (...frames) => {
  for (const data of frames) {
    act(() => camera().onBarcodeScanned({ data }));
    await wait(300);
  }
};

test("twenty frames make one request, one tap confirms, and the next card needs none", async () => {
  const api = await openScanner();
  await film(...Array(20).fill(NORA), OMAR);
  expect(heading("Nora")).toBeOnTheScreen();

  await tap("Confirm redemption");
  await film(NORA, makeCardToken("Nora", 2));
  expect(heading("Redeemed")).toBeOnTheScreen();
  expect(api.received(PREVIEW)).toHaveLength(1);

  await film(OMAR);
  expect(heading("Omar")).toBeOnTheScreen();
  await tap(/1 redeemed today/);
  expect(await screen.findByText("12:30")).toBeOnTheScreen();
});

test("a code that comes back later is checked again, and not left under Redeemed", async () => {
  const api = await openScanner();
  await film(NORA);
  await tap("Confirm redemption");
  await wait(5000);
  await film(NORA);
  expect(api.received(PREVIEW)).toHaveLength(2);
  expect(screen.queryByText("Redeemed")).toBeNull();
});

test("so is the renewed code of a card that never leaves the picture", async () => {
  const api = await openScanner();
  await film(NORA);
  await tap("Confirm redemption");
  await film(...Array(25).fill(makeCardToken("Nora", 2)));
  expect(api.received(PREVIEW)).toHaveLength(2);
  expect(screen.queryByText("Redeemed")).toBeNull();
});

test("each refusal has its own headline, and a stranger's code stays on the phone", async () => {
  const api = await openScanner();
  await film("WIFI:S:Home;P:secret;;");
  expect(heading("Not a Morselway card")).toBeOnTheScreen();

  const titles = {
    code_expired: "Code expired",
    code_used: "Already used",
    limit_reached: "Limit reached today",
    perk_paused: "Perk paused",
  };
  for (const [code, title] of Object.entries(titles)) {
    api.on(PREVIEW, {}, () => Promise.reject(refusal(409, code, "No.")));
    await film(...Array(3).fill(makeCardToken(code)));
    expect(heading(title)).toBeOnTheScreen();
  }
  expect(api.received(PREVIEW)).toHaveLength(4);
});

test("an unanswered confirmation isn't queued, and is repeated as the same one", async () => {
  const api = await openScanner();
  await film(NORA);
  api.isReachable = false;
  await tap("Confirm redemption");
  expect(heading("No connection")).toBeOnTheScreen();

  api.isReachable = true;
  await wait(10_000);
  await film(NORA);
  expect(api.received(CONFIRM)).toEqual([]);
  await tap("Try again");
  expect(heading("Redeemed")).toBeOnTheScreen();
  expect(api.received(PREVIEW)).toHaveLength(1);
});

test("the camera is explained before the prompt, and works on returning from Settings", async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({
    status: "denied",
    canAskAgain: false,
  });
  await openScanner({ status: "undetermined", canAskAgain: true });
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  await tap("Turn on the camera");
  await tap("Open Settings");
  expect(Linking.openSettings).toHaveBeenCalled();

  await moveAppTo("background");
  Camera.getCameraPermissionsAsync.mockResolvedValue(GRANTED);
  await moveAppTo("active");
  await tap("Turn the torch on");
  expect(camera().enableTorch).toBe(true);
});

test("after a card from a handheld reader, the field is ready for the next", async () => {
  await openScanner();
  await tap("Enter a code");
  await type("Card code", NORA);
  await tap("Check the code");
  await tap("Confirm redemption");
  await tap("Ready for the next card");
  expect(screen.getByLabelText("Card code")).toHaveDisplayValue("");
});
