import { weeklyHours } from "@morselway/rules/venues/hours";
import { fireEvent, screen } from "@testing-library/react-native";
import Constants from "expo-constants";
import { Linking, Platform, Share } from "react-native";
import { animateToRegion } from "react-native-maps";
import { createFakeApi } from "../support/fakeApi";
import { locationAt, renderApp, tap, wait } from "../support/renderApp";
import { storeOnDevice } from "../support/storeOnDevice";
import { HERE, makeVenue, OLD_TOWN } from "../support/venues";

const apiWith = (...venues) => {
  const api = createFakeApi();
  api.data.venues = venues.map(makeVenue);
  return api;
};

describe("onboarding", () => {
  test("a refused location leads to the districts, and preferences reach the search", async () => {
    const api = await renderApp({
      api: apiWith({ tags: ["vegan"] }),
      isOnboarded: false,
      location: locationAt(null),
    });
    await tap("Use my location");
    expect(screen.getByText(/Location is off/)).toBeVisible();
    await tap(/Old Town/);
    await tap("Vegan", "checkbox");
    await tap("Continue");
    await tap("Look around first");

    expect(await screen.findByText("Matches your preferences")).toBeVisible();
    expect(api.received("GET /venues").at(-1).query).toMatchObject({
      lat: OLD_TOWN.lat,
      prefer: ["vegan"],
      tags: [],
    });
  });

  test("every step can be skipped, and is not shown again", async () => {
    const device = { isOnboarded: false, location: locationAt(null) };
    await renderApp(device);
    for (let step = 0; step < 3; step += 1) await tap("Skip");
    screen.unmount();
    await renderApp(device);
    expect(
      await screen.findByLabelText("Search for a city or district"),
    ).toBeVisible();
  });
});

describe("a venue's page", () => {
  test("opens from a shared link, with hours by the venue's own clock", async () => {
    jest.setSystemTime(new Date("2027-01-09T00:15Z"));
    const openingHours = weeklyHours([{ day: 4, from: 19 * 60, to: 26 * 60 }]);
    await renderApp({
      api: apiWith({ openingHours }),
      path: "/venue/casa-verde",
    });
    await tap(/Open now · until 02:00/);
    expect(screen.getByText("19:00–02:00")).toBeVisible();

    jest.setSystemTime(new Date("2027-01-09T01:00Z"));
    await wait(30_000);
    expect(screen.getByText("Closed now")).toBeVisible();
  });

  test("shares its link, and hands off to the platform's maps and phone", async () => {
    await renderApp({
      api: apiWith({ lat: 50.5, phone: "+49 (0)241 259-13" }),
      path: "/places/casa-verde",
    });
    const url = "https://morselway.test/venue/casa-verde";
    await tap("Share");
    expect(Share.share).toHaveBeenCalledWith(
      Platform.select({
        ios: { message: "Casa Verde", url },
        android: { title: "Casa Verde", message: `Casa Verde\n${url}` },
      }),
    );

    await tap("Directions");
    expect(Linking.openURL).toHaveBeenLastCalledWith(
      Platform.select({
        ios: "https://maps.apple.com/?daddr=50.5,6.084",
        android:
          "https://www.google.com/maps/dir/?api=1&destination=50.5,6.084",
      }),
    );
    await tap(/241/, "link");
    expect(Linking.openURL).toHaveBeenLastCalledWith("tel:+4924125913");
  });

  test("the last 50 viewed open after a cold start without a network", async () => {
    const earlier = Array.from({ length: 50 }, (_, turn) => ({
      turn,
      venue: makeVenue({ name: `Place ${turn}` }),
    }));
    await storeOnDevice({
      viewed: Object.fromEntries(
        earlier.map((entry) => [entry.venue.id, entry]),
      ),
    });
    const api = await renderApp({
      api: apiWith({ address: "14 Ropewalk Lane" }),
      path: "/places/casa-verde",
    });
    api.isReachable = false;

    for (const [id, shown] of [
      ["casa-verde", "14 Ropewalk Lane"],
      ["place-1", "Place 1"],
      ["place-0", "No connection"],
    ]) {
      screen.unmount();
      await renderApp({ api, path: `/places/${id}` });
      expect(await screen.findByText(shown)).toBeVisible();
    }
  });
});

describe("the map", () => {
  const neighbours = [0, 0.001, 0.002, 0.05].map((north, index) => ({
    name: `Place ${index}`,
    lat: HERE.lat + north,
    lng: HERE.lng + north,
  }));

  test("draws our tiles instead of the platform's, clusters, and zooms into a cluster", async () => {
    await renderApp({ api: apiWith(...neighbours) });
    await tap("Map");
    fireEvent(await screen.findByTestId("map"), "mapReady");
    expect(screen.getByTestId("map")).toHaveProp(
      "mapType",
      Platform.select({ ios: "standard", android: "none" }),
    );
    expect(screen.getByTestId("map-tiles")).toHaveProp(
      "urlTemplate",
      "https://tiles.test/light/{z}/{x}/{y}",
    );
    expect(screen.getByText("© OpenStreetMap")).toBeVisible();

    fireEvent.press(screen.getByLabelText("3 places"));
    expect(animateToRegion.mock.lastCall[0].latitude).toBeCloseTo(
      HERE.lat + 0.001,
      4,
    );
    fireEvent.press(screen.getByLabelText("Place 3"));
    expect(await screen.findByTestId("venue-card")).toHaveTextContent(
      /Place 3/,
    );
  });

  test("without its keys, gives the list and says why", async () => {
    const api = apiWith({});
    if (Platform.OS === "android")
      jest.replaceProperty(
        Constants.expoConfig.extra,
        "hasAndroidMapsKey",
        false,
      );
    else api.data.config.mapTiles = null;
    await renderApp({ api });
    await tap("Map");
    expect(screen.getByText(/Maps aren't set up/)).toBeVisible();
    expect(screen.getByText("Casa Verde")).toBeVisible();
  });
});

test("a viewed place is found from Profile without a connection or a position", async () => {
  const api = await renderApp({ api: apiWith({}) });
  await tap(/^Casa Verde/);
  screen.unmount();

  api.isReachable = false;
  await renderApp({ api, location: locationAt(null), path: "/profile" });
  await tap(/Recently viewed/);
  await tap(/^Casa Verde/);
  expect(screen.getByRole("button", { name: "Directions" })).toBeVisible();
});
