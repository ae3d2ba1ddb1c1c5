import { createHash } from "node:crypto";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { getItemAsync } from "expo-secure-store";
import { openAuthSessionAsync } from "expo-web-browser";
import vault from "../../src/device/vault";
import { grantSession, MAILED } from "../support/endpoints/accounts";
import { renderApp, tap, type, wait } from "../support/renderApp";
import { signIn } from "../support/signIn";
import {
  ANA,
  apiWithVenues,
  askForCode,
  favouritesOf,
  restart,
  typeCode,
} from "./steps";

jest.mock("expo-web-browser", () => ({
  maybeCompleteAuthSession: jest.fn(),
  openAuthSessionAsync: jest.fn(),
}));

jest.mock("expo-crypto", () => {
  const crypto = require("node:crypto");
  return {
    ...jest.requireActual("expo-crypto"),
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (algorithm, text, { encoding }) =>
      crypto.hash(algorithm, text, encoding),
  };
});

let api;
beforeEach(() => {
  api = apiWithVenues();
});

const knowAna = () =>
  grantSession(api.data, { email: ANA, displayName: "Ana" });

test("a guest's heart opens sign-in, asks a new user's name, and then favourites the venue", async () => {
  await renderApp({ api });
  await tap("Add Mira to favourites");
  expect(
    screen.getByText("Sign in to keep Mira in your favourites."),
  ).toBeVisible();

  await askForCode("ana@example");
  expect(screen.getByText(/such as name@example.com/)).toBeVisible();
  await askForCode(" Ana@Example.com ");
  await typeCode("654321");
  expect(screen.getByText("That isn't what we mailed.")).toBeVisible();
  await typeCode("123 456");
  await type("Display name", "Ana");
  await tap("Continue");

  expect(
    await screen.findByLabelText("Remove Mira from favourites"),
  ).toBeVisible();
  expect(favouritesOf(api)).toEqual(["mira"]);
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(String(stored)).not.toContain((await vault.read()).token);
});

test.each([
  ["code", undefined, typeCode],
  [
    "link",
    `/sign-in?email=ana%40example.com&link=${MAILED.link}`,
    () => tap("Yes, sign me in"),
  ],
])(
  "killed while the mail is read, the app resumes on the same venue by the %s",
  async (_, path, finish) => {
    knowAna();
    await renderApp({ api, path: "/places/mira" });
    await tap("Add Mira to favourites");
    await askForCode();
    await restart({ api, path });
    expect(api.received("POST /auth/token")).toEqual([]);

    await finish();
    expect(
      await screen.findByRole("button", { name: "Directions" }),
    ).toBeVisible();
    expect(favouritesOf(api)).toEqual(["mira"]);
  },
);

test("a provider that is set up signs in through the system's browser, with PKCE", async () => {
  api.data.config.signInProviders = ["apple"];
  api.on("POST /auth/token", {}, knowAna);
  const comeBackWith = (outcome) =>
    openAuthSessionAsync.mockImplementationOnce(async (url, returnUrl) => ({
      type: "success",
      url: `${returnUrl}?${outcome}&state=${new URL(url).searchParams.get("state")}`,
    }));
  await renderApp({ api });
  await tap("Add Mira to favourites");
  expect(screen.queryByText("Continue with Google")).toBeNull();

  comeBackWith("error=address_unverified&error_description=Use+e-mail.");
  await tap("Continue with Apple");
  expect(screen.getByText("Use e-mail.")).toBeOnTheScreen();
  comeBackWith("code=one-use");
  await tap("Continue with Apple");
  expect(
    await screen.findByLabelText("Remove Mira from favourites"),
  ).toBeVisible();

  const opened = new URL(openAuthSessionAsync.mock.lastCall[0]);
  const [{ body }] = api.received("POST /auth/token");
  expect([opened.pathname, body.grant]).toEqual([
    "/api/v1/auth/apple/start",
    "one-use",
  ]);
  expect(Object.fromEntries(opened.searchParams)).toMatchObject({
    redirect_uri: "morselway://account/return",
    code_challenge: createHash("sha256")
      .update(body.codeVerifier)
      .digest("base64url"),
  });
});

test("a prompt that was closed does nothing at a later sign-in", async () => {
  knowAna();
  await renderApp({ api });
  await tap("Add Mira to favourites");
  await tap("Back");
  await tap("Favourites");
  await tap("Sign in");
  await askForCode();
  await typeCode();
  expect(await screen.findByText("No favourites yet")).toBeVisible();
});

test.each([
  ["move to a new account", null, ["vegan"]],
  [
    "give way to an account's own",
    { tags: ["view"], cuisines: [], budget: null, radiusKm: 2 },
    ["view"],
  ],
])("a guest's preferences %s", async (_, saved, tags) => {
  knowAna();
  api.data.accounts[ANA].preferences = saved;
  await renderApp({ api, path: "/preferences" });
  await tap("Vegan", "checkbox");
  await restart({ api, path: "/account/sign-in" });
  await askForCode();
  await typeCode();
  expect(api.data.accounts[ANA].preferences.tags).toEqual(tags);
  expect(api.received("GET /venues").at(-1).query.prefer).toEqual(tags);
});

test("a link opens its screen although the session takes two seconds to restore", async () => {
  await signIn(api);
  const kept = JSON.stringify(await vault.read());
  getItemAsync.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(resolve, 2000, kept)),
  );
  await renderApp({ api, path: "/favourites" });
  await wait(2000);
  expect(await screen.findByText("No favourites yet")).toBeVisible();
});

test("a session left in the keychain by an earlier install is not used", async () => {
  await signIn(api);
  await AsyncStorage.clear();
  await renderApp({ api, path: "/profile" });
  expect(screen.getByText("You're browsing as a guest")).toBeVisible();
});

test("the name and the address change in Settings, and deletion leaves a guest", async () => {
  await signIn(api);
  await renderApp({ api, path: "/profile" });
  await tap(/^Settings/);
  await tap(/Display name/);
  await type("Display name", "Nora K.");
  await tap("Back");
  await tap("Keep editing");
  await tap("Save");
  await tap(/Contact e-mail/);
  await type("New e-mail address", "nora@example.com");
  await tap("E-mail me a code");
  await typeCode();
  expect(await screen.findByText("nora@example.com")).toBeVisible();
  expect(screen.getByText("Nora K.")).toBeVisible();

  await tap("Delete account");
  await tap("Delete for good");
  expect(await screen.findByText("You're browsing as a guest")).toBeVisible();
  expect([api.data.accounts, await vault.read()]).toEqual([{}, null]);
});
