import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import * as SplashScreen from "expo-splash-screen";
import secrets from "../../src/device/secrets";
import { createFakeApi } from "../support/fakeApi";
import { renderApp, tap } from "../support/renderApp";
import { signIn } from "../support/signIn";
import { storeOnDevice } from "../support/storeOnDevice";

jest.mock("expo-splash-screen", () => ({
  preventAutoHideAsync: jest.fn(),
  hide: jest.fn(),
}));

test("damaged entries cost nothing but themselves", async () => {
  const api = createFakeApi();
  await signIn(api);
  await storeOnDevice({ appearance: { chosen: "dark" } });
  await secrets.setItem("morselway.session", '{"userId');
  await AsyncStorage.setItem("morselway/1/place/district", '{"na');

  await renderApp({ api, path: "/settings" });
  expect(screen.getByRole("tab", { name: "Dark" })).toBeSelected();
});

describe("a fault", () => {
  // React logs what a boundary catches.
  let log;
  beforeEach(() => {
    log = jest.spyOn(console, "error").mockReturnValue();
  });
  afterEach(() => log.mockRestore());

  test("in opening storage lifts the splash and offers another try", async () => {
    AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error("disk I/O error"));
    await renderApp();
    expect(screen.getByText("Morselway didn't start")).toBeVisible();
    expect(SplashScreen.hide).toHaveBeenCalled();

    await tap("Try again");
    expect(await screen.findByLabelText("Filters")).toBeVisible();
  });

  test("in one screen leaves the way back", async () => {
    await storeOnDevice({ viewed: { odd: { turn: 1, venue: { id: "odd" } } } });
    await renderApp({ path: "/places/odd" });
    expect(screen.getByText("This screen didn't open")).toBeVisible();

    await tap("Back");
    expect(await screen.findByLabelText("Filters")).toBeVisible();
  });
});
