import { act, fireEvent, screen } from "@testing-library/react-native";
import * as Brightness from "expo-brightness";
import {
  Appearance,
  BackHandler,
  DeviceEventEmitter,
  Platform,
} from "react-native";
import { lightUpScreen } from "../../src/device/brightness";
import navigationRef from "../../src/navigation/navigationRef";
import { townWithRoute } from "../routes/town";
import { createFakeApi } from "../support/fakeApi";
import { locationAt, renderApp, tap, type, wait } from "../support/renderApp";
import { signIn } from "../support/signIn";
import { HERE, makeVenue } from "../support/venues";

const arriveAt = async (name, params) => {
  act(() => navigationRef.navigate(name, params));
  await wait();
};

test("only a tap may bring up the system's location dialog", async () => {
  const findPosition = jest.fn(async () => HERE);
  await renderApp({
    path: "/where",
    location: { ...locationAt(HERE), findPosition },
  });
  await tap("Use my location");
  expect(findPosition.mock.calls).toEqual([[{ ask: false }], [{ ask: true }]]);
});

test("the chosen appearance reaches the system's controls", async () => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");
  await renderApp({ path: "/settings" });
  await tap("Dark", "tab");
  expect(setColorScheme).toHaveBeenLastCalledWith("dark");
  await tap("Automatic", "tab");
  expect(setColorScheme).toHaveBeenLastCalledWith("unspecified");
});

test("a sheet gives way to a screen that opens over it, and comes back as it was", async () => {
  await renderApp();
  await tap("Filters");
  await tap("Vegan", "checkbox");
  await arriveAt("Settings");
  expect(
    screen.queryByText("Match all", { includeHiddenElements: true }),
  ).toBeNull();
  await tap("Back");
  expect(screen.getByRole("checkbox", { name: "Vegan" })).toBeChecked();
});

test("unsaved text under another screen comes to the front to be asked about", async () => {
  const api = createFakeApi();
  await signIn(api);
  await renderApp({ api, path: "/settings/name" });
  await type("Display name", "Bea");
  await arriveAt("Favourites");
  await tap("Find places");
  await tap("Keep editing");
  expect(screen.getByDisplayValue("Bea")).toBeVisible();
});

describe("the map", () => {
  test("adds a changed marker after those that stay", async () => {
    const api = createFakeApi();
    api.data.venues = ["First", "Second", "Third"].map((name, index) =>
      makeVenue({ name, lat: HERE.lat, lng: HERE.lng + index / 100 }),
    );
    await renderApp({ api });
    await tap("Map");
    fireEvent(await screen.findByTestId("map"), "mapReady");
    const longitudes = () =>
      screen
        .getAllByTestId("map-pin")
        .map(({ props }) => props.coordinate.longitude);
    const [here, chosen, ...others] = longitudes();

    fireEvent.press(screen.getAllByTestId("map-pin")[1]);
    await wait();
    expect(others).toHaveLength(2);
    expect(longitudes()).toEqual([here, ...others, chosen]);
  });

  test("starts afresh only if its pins changed out of sight", async () => {
    const { api, path } = townWithRoute();
    await signIn(api);
    await renderApp({ api, path });
    const first = await screen.findByTestId("map");
    const isSameMap = () => screen.getByTestId("map") === first;

    await tap("Edit");
    await tap("Back");
    expect(isSameMap()).toBe(true);

    await tap("Edit");
    await tap("Remove Mira");
    await tap("Save route");
    expect(isSameMap()).toBe(false);
  });
});

if (Platform.OS === "android") {
  test("the back button retraces onboarding before it leaves the app", async () => {
    const exitApp = jest.spyOn(BackHandler, "exitApp").mockReturnValue();
    const pressBack = () =>
      act(() => DeviceEventEmitter.emit("hardwareBackPress"));
    await renderApp({ isOnboarded: false });

    for (const wayOn of ["Pick a city instead", "Skip"]) {
      await tap(wayOn);
      pressBack();
      expect(screen.getByText("Good food, close by")).toBeVisible();
    }
    expect(exitApp).not.toHaveBeenCalled();
    pressBack();
    expect(exitApp).toHaveBeenCalled();
  });

  test("the card lights up on a phone whose automatic brightness can't be read", async () => {
    Brightness.getBrightnessAsync.mockRejectedValue(
      new Error("screen_auto_brightness_adj"),
    );
    await lightUpScreen();
    expect(Brightness.setBrightnessAsync).toHaveBeenCalledWith(1);
  });
}
