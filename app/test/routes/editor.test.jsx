import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";
import { restart } from "../account/steps";
import { renderApp, tap, type, wait } from "../support/renderApp";
import { makeRoute } from "../support/routes";
import { signIn } from "../support/signIn";
import { gelato, heron, lantern, mira, townWithRoute } from "./town";

const openEditor = async (venues) => {
  const town = townWithRoute({}, venues);
  await signIn(town.api);
  await renderApp({ api: town.api, path: town.path });
  await tap("Edit");
  return town;
};

const draftOrder = () =>
  screen
    .getAllByLabelText(/^Remove /)
    .map(({ props }) => props.accessibilityLabel.replace("Remove ", ""));

test("a new route needs a title and two stops, and takes its district from the first", async () => {
  const { api } = townWithRoute();
  await signIn(api);
  await renderApp({ api, path: "/places/lantern" });
  await tap("Add to route");
  await tap("Start a new route here");
  await tap("Save route");
  expect(screen.getByText("Add at least 2 stops.")).toBeVisible();
  expect(
    screen.getByText("The title needs at least 3 characters."),
  ).toBeVisible();

  await type("Title", "Two for Saturday");
  await tap("Add stops");
  await tap(/Heron/, "checkbox");
  await tap("Done · 2 stops");
  await tap("Driving", "radio");
  await tap("Save route");
  expect(api.data.routes[1]).toMatchObject({
    stopNames: ["Lantern", "Heron"],
    district: "Old Town",
    mode: "drive",
  });
  expect(
    screen.getByRole("heading", { name: "Two for Saturday" }),
  ).toBeVisible();
});

test("a venue joins the end of a route, once", async () => {
  const { api } = townWithRoute();
  await signIn(api);
  await renderApp({ api, path: "/places/heron" });
  await tap("Add to route");
  await tap(/Harbour walk/);
  expect(api.data.routes[0].stopNames).toEqual([
    "Lantern",
    "Mira",
    "Gelato",
    "Heron",
  ]);
  await tap("Add to route");
  expect(screen.getByText("Heron is already on this route.")).toBeVisible();
});

test("stops move without dragging, and leaving asks before the change is lost", async () => {
  const { api } = await openEditor();
  fireEvent(
    screen.getByRole("button", { name: "Lantern" }),
    "accessibilityAction",
    {
      nativeEvent: { actionName: "Move down" },
    },
  );
  await tap("Gelato");
  await tap("Make first");
  expect(screen.getByText("Stop 1")).toBeVisible();
  await tap("Make last");
  await tap("Move up");
  await tap("45 min", "radio");
  await tap("Done");
  expect(draftOrder()).toEqual(["Mira", "Gelato", "Lantern"]);

  await tap("Back");
  await tap("Keep editing");
  await tap("Save route");
  expect(api.data.routes[0].stops[1]).toMatchObject({
    venueId: "gelato",
    stayMinutes: 45,
  });
});

test("the shortest order comes on request, says what it saves, and can be undone", async () => {
  const { api } = await openEditor([lantern, mira, gelato, heron]);
  api.on("POST /routes/shortest-order", {}, () => ({
    venueIds: ["lantern", "gelato", "mira", "heron"],
    savedSeconds: 420,
    savedMeters: 600,
  }));
  await tap("Find the shortest order");
  expect(draftOrder()).toEqual(["Lantern", "Gelato", "Mira", "Heron"]);
  expect(screen.getByText("Saves 7 min and 600 m")).toBeVisible();
  await tap("Undo");
  expect(draftOrder()).toEqual(["Lantern", "Mira", "Gelato", "Heron"]);
});

test("offline edits survive a restart with directions pending, and sync as one save", async () => {
  const { api, route, path } = await openEditor();
  api.isReachable = false;
  await type("Title", "Shorter walk");
  await tap("Save route");
  expect(screen.queryByText("Directions pending")).toBeNull();
  await tap("Edit");
  await tap("Remove Mira");
  await tap("Save route");

  await restart({ api, path });
  expect(screen.getByText("Directions pending")).toBeVisible();
  api.isReachable = true;
  await wait(5000);
  expect(
    screen.getByRole("button", { name: "700 m · 9 min, to Gelato" }),
  ).toBeVisible();
  expect(
    api
      .received(`PUT /routes/${route.id}`)
      .map(({ body }) => [body.title, body.revision]),
  ).toEqual([["Shorter walk", 1]]);
});

test("an edit begun while the last one waited is sent as its continuation", async () => {
  const { api, route } = await openEditor();
  api.isReachable = false;
  await type("Title", "First thought");
  await tap("Save route");
  await tap("Edit");
  api.isReachable = true;
  await wait(5000);
  await type("Title", "Second thought");
  await tap("Save route");

  const [first, second] = api.received(`PUT /routes/${route.id}`);
  expect(second.body).toMatchObject({
    title: "Second thought",
    chainId: first.body.chainId,
  });
});

test("after a conflict the user is told, and has both versions", async () => {
  const { api, route } = await openEditor();
  const other = makeRoute([lantern, mira], {
    title: "Harbour walk (other version)",
  });
  api.on("PUT /routes/:id", {}, () => {
    api.data.routes.push(other);
    return { ...other, conflictOf: route.id };
  });
  await tap("Remove Gelato");
  await tap("Save route");
  expect(screen.getByText(/We kept both/)).toBeOnTheScreen();

  await tap("Back");
  fireEvent.press(screen.getByLabelText("Routes"));
  await tap("Mine", "tab");
  expect(screen.getAllByTestId("route-card")).toHaveLength(2);
});

test("deleting asks first, and takes unsaved changes with it", async () => {
  const { api } = await openEditor();
  await type("Title", "Never mind");
  await tap("Delete route");
  await tap("Delete");
  await tap("Mine", "tab");
  expect(screen.getByText("No routes of your own yet")).toBeVisible();
  expect(api.data.routes).toEqual([]);
});

test("signing out takes routes and the draft off the device", async () => {
  const { api } = await openEditor();
  const stored = async () =>
    String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  await restart({ api, path: "/settings" });
  expect(await stored()).toContain("Harbour walk");
  await tap("Sign out");
  await tap("Yes, sign out");
  expect(await stored()).not.toContain("Harbour walk");
});
