import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import vault from "../../src/device/vault";
import { grantSession } from "../support/endpoints/accounts";
import { refusal } from "../support/fakeApi";
import { renderApp, tap, wait } from "../support/renderApp";
import { signIn } from "../support/signIn";
import {
  ANA,
  apiWithVenues,
  askForCode,
  favouritesOf,
  restart,
  typeCode,
} from "./steps";

const BEN = "ben@example.com";

let api;
beforeEach(async () => {
  api = apiWithVenues();
  grantSession(api.data, { email: BEN, displayName: "Ben" });
  await signIn(api);
  await renderApp({ api });
  await screen.findByText("Mira");
  api.isReachable = false;
});

const reconnect = async () => {
  api.isReachable = true;
  await wait(5000);
};

test("on, off and on again offline reads so after a kill, and syncs as one favourite", async () => {
  await tap("Add Mira to favourites");
  await tap("Remove Mira from favourites");
  await tap("Add Mira to favourites");
  await restart({ api, path: "/favourites" });
  expect(screen.getByText("Mira")).toBeVisible();
  expect(screen.getByText("Not synced yet")).toBeVisible();
  expect(screen.getByText(/offline/)).toBeVisible();

  await reconnect();
  expect(favouritesOf(api)).toEqual(["mira"]);
  expect(screen.queryByText(/Not synced yet|offline/)).toBeNull();
});

test("a refused write shows its message and undoes itself, and those behind it go through", async () => {
  api.on("PUT /favourites/mira", {}, () => {
    throw refusal(400, "too_many_favourites", "Remove one to make room.");
  });
  for (const name of ["Mira", "Lantern", "Forno"])
    await tap(`Add ${name} to favourites`);
  await reconnect();
  expect(screen.getByText("Remove one to make room.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Add Mira to favourites")).toBeVisible();
  expect(favouritesOf(api)).toEqual(["lantern", "forno"]);
});

test("signing out warns of unsent changes, which the next account doesn't get", async () => {
  await tap("Add Mira to favourites");
  await restart({ api, path: "/settings" });
  await tap("Sign out");
  expect(
    screen.getByText(/1 change hasn't reached your account/),
  ).toBeVisible();
  await tap("Sign out anyway");

  await reconnect();
  await tap("Favourites");
  await tap("Sign in");
  await askForCode(BEN);
  await typeCode();
  expect(await screen.findByText("No favourites yet")).toBeVisible();
  expect(api.received("PUT /favourites/mira")).toEqual([]);
});

test("a sign-out made offline reaches the server later, once", async () => {
  await restart({ api, path: "/settings" });
  const { token } = await vault.read();
  await tap("Sign out");
  await tap("Yes, sign out");
  await restart({ api });
  await reconnect();
  await restart({ api });
  expect(api.data.sessions.has(`Bearer ${token}`)).toBe(false);
  expect(api.received("POST /auth/sign-out")).toHaveLength(1);
});

test("an account deleted on another device leaves this one at its next request", async () => {
  await tap("Add Mira to favourites");
  const { id } = api.data.accounts[ANA].user;
  delete api.data.accounts[ANA];
  await reconnect();
  expect(screen.getByText(/Your account was deleted/)).toBeOnTheScreen();
  expect(await screen.findByLabelText("Add Mira to favourites")).toBeVisible();
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(String(stored)).not.toMatch(new RegExp(`${id}|${ANA}|mira`));
  expect(await vault.read()).toBeNull();
});

test("a 401 leads to sign-in, and the queue waits for its own account", async () => {
  await tap("Add Mira to favourites");
  api.data.sessions.clear();
  await reconnect();
  expect(screen.getByText(/Your session has ended/)).toBeVisible();
  await askForCode(BEN);
  await typeCode();
  expect(await screen.findByLabelText("Add Mira to favourites")).toBeVisible();

  api.data.sessions.clear();
  await restart({ api });
  await askForCode();
  await typeCode();
  expect([favouritesOf(api), favouritesOf(api, BEN)]).toEqual([["mira"], []]);
});
