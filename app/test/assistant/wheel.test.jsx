import { weeklyHours } from "@morselway/rules/venues/hours";
import { screen } from "@testing-library/react-native";
import * as Haptics from "expo-haptics";
import { AccessibilityInfo } from "react-native";
import { askForCode, typeCode } from "../account/steps";
import { renderApp, tap, wait } from "../support/renderApp";
import { apiWithPlaces, openSignedIn } from "./openSignedIn";

const finishSpin = async () => {
  await wait(4000);
  await wait(1500);
};

const wheelOf = (count) =>
  screen.getByRole("img", { name: `A wheel of ${count} places` });

test("a guest's spin starts after sign-in, ticks, announces its venue and opens it", async () => {
  await renderApp({ api: apiWithPlaces(4), path: "/wheel" });
  await tap("Spin");
  await askForCode();
  await typeCode();
  await tap("Not now");
  await finishSpin();

  const [announced] = AccessibilityInfo.announceForAccessibility.mock.lastCall;
  const [, name] = announced.match(/^The wheel picked (Place [1-4])$/);
  expect(await screen.findByRole("heading", { name })).toBeVisible();
  expect(Haptics.selectionAsync.mock.calls.length).toBeGreaterThanOrEqual(20);
});

test("leaving during a spin opens nothing", async () => {
  await openSignedIn("/wheel");
  await tap("Spin");
  await tap("Back");
  await finishSpin();
  expect(screen.getByRole("button", { name: "Spin the wheel" })).toBeVisible();
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

test("under three places it asks for more, and spins once one is added", async () => {
  await openSignedIn("/wheel");
  await tap("Remove Place 1");
  await tap("Remove Place 2");
  expect(screen.getByText("Add more options")).toBeVisible();
  expect(screen.getByRole("button", { name: "Spin" })).toBeDisabled();

  await tap("Add a place");
  await tap(/^Place 2/);
  expect(wheelOf(3)).toBeVisible();
  expect(screen.getByRole("button", { name: "Spin" })).toBeEnabled();

  await tap("Favourites", "tab");
  expect(screen.getByText("Add more options")).toBeVisible();
});

test("a wheel holds twelve at most, and no place that has closed", async () => {
  const api = apiWithPlaces(13);
  api.data.venues[0].status = "closed_for_now";
  await openSignedIn("/wheel", api);
  await screen.findByRole("button", { name: "Remove Place 13" });
  expect(wheelOf(12)).toBeVisible();
  expect(screen.queryByRole("button", { name: "Add a place" })).toBeNull();
});

test("from a long list, the wheel passes over places that are shut just now", async () => {
  const api = apiWithPlaces(14);
  api.data.venues[0].openingHours = weeklyHours([]);
  await openSignedIn("/wheel", api);
  await screen.findByRole("button", { name: "Remove Place 7" });
  expect(screen.queryByRole("button", { name: "Remove Place 1" })).toBeNull();
});
