import { TEST_LOGINS } from "../../dev/seed/accounts.js";
import { addRoute, editRoute } from "../support/routes.js";
import { checkScreen, expect, test } from "./support/fixtures.js";
import { signIn } from "./support/signIn.js";

const NAMES = ["Lantern Coffee", "Casa Verde", "The Night Heron"];

const tap = (page, name) =>
  page.getByRole("button", { name, exact: true }).click();

const openOwnRoute = async (page, server) => {
  const diner = await signIn(page, server, TEST_LOGINS.diner.email);
  const ids = await Promise.all(NAMES.map(server.venueId));
  const route = await addRoute(
    diner,
    ids.map((id) => ({ id })),
  );
  await page.goto(`/routes/${route.id}`);
  await expect(page.getByTestId("timetable-stop")).toHaveCount(3);
  return {
    diner,
    route,
    reread: async () => (await diner.get(`/routes/${route.id}`)).body,
  };
};

const dragStop = async (page, from, to) => {
  const handles = page.getByTestId("drag-handle");
  await handles.nth(from).hover();
  const { x, y, width, height } = await handles.nth(to).boundingBox();
  await page.mouse.down();
  await expect(page.getByTestId("lifted-stop")).toBeVisible();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 20 });
  await page.mouse.up();
  await expect(page.getByTestId("lifted-stop")).toBeHidden();
};

test("saving a route with one stop asks for two, and with two it is saved", async ({
  page,
  server,
}) => {
  await signIn(page, server, TEST_LOGINS.diner.email);
  await page.goto("/routes");
  await expect(page.getByText("Harbour, day to night")).toBeVisible();
  await checkScreen(page, "routes");

  const addStop = async (name) => {
    await tap(page, "Add stops");
    await page.getByRole("searchbox").fill(name);
    await page.getByRole("checkbox", { name }).click();
    await checkScreen(page, "route-add-stops");
    await tap(page, /^Done/);
  };
  await tap(page, "New route");
  await page.getByLabel("Title").fill("Coffee, then tacos");
  await addStop(NAMES[0]);
  await tap(page, "Save route");
  await expect(page.getByText("Add at least 2 stops.")).toBeInViewport();
  await checkScreen(page, "route-editor");

  await addStop(NAMES[1]);
  await tap(page, "Save route");
  await expect(
    page.getByRole("button", { name: /m · \d+ min, to Casa Verde/ }),
  ).toBeVisible();

  await page.goto(`/places/${await server.venueId(NAMES[2])}/add-to-route`);
  await expect(page.getByTestId("route-card")).toContainText(
    "Coffee, then tacos",
  );
  await checkScreen(page, "add-to-route");
});

test("dragging a stop recalculates and saves the legs and the total", async ({
  page,
  server,
}) => {
  const { route, reread } = await openOwnRoute(page, server);
  await tap(page, "Edit");
  await dragStop(page, 0, 2);

  const reordered = [NAMES[1], NAMES[2], NAMES[0]];
  await expect(page.getByTestId("draft-stop")).toContainText(reordered);
  await tap(page, "Save route");
  await expect(
    page.getByRole("button", { name: /min, to Lantern Coffee/ }),
  ).toBeVisible();

  const saved = await reread();
  expect(saved.stopNames).toEqual(reordered);
  expect(saved.legs[0]).toEqual(route.legs[1]);
  expect(saved.totalSeconds).not.toBe(route.totalSeconds);
});

test("at the far end of a long route, a stop is dragged away and back", async ({
  page,
  server,
}) => {
  const diner = await signIn(page, server, TEST_LOGINS.diner.email);
  const { id, stopNames } = await addRoute(
    diner,
    await server.db.rows("select id from venues order by id limit 12"),
  );
  await page.goto(`/routes/${id}`);
  await tap(page, "Edit");
  const stops = page.getByTestId("draft-stop");

  await dragStop(page, 11, 9);
  await expect(stops.nth(9)).toContainText(stopNames[11]);
  await dragStop(page, 9, 11);
  await expect(stops).toContainText(stopNames);
});

test("a route is followed to its finish offline, and the visits sync", async ({
  page,
  context,
  server,
}) => {
  const { route, reread } = await openOwnRoute(page, server);
  await tap(page, "Start");
  await tap(page, "Mark visited");
  await expect(page.getByTestId("next-stop")).toContainText(
    route.legs[0].steps[0].text,
  );
  await checkScreen(page, "route-follow");

  await context.setOffline(true);
  await tap(page, "Mark visited");
  await expect(page.getByTestId("next-stop")).toContainText(
    route.legs[1].steps[0].text,
  );
  await tap(page, "Mark visited");
  await expect(page.getByText("Route complete")).toBeVisible();
  await checkScreen(page, "route-finish");

  await context.setOffline(false);
  await expect
    .poll(async () => (await reread()).progress.visitedStops)
    .toEqual([0, 1, 2]);
});

test("an offline edit that missed another device's is kept beside it", async ({
  page,
  context,
  server,
}) => {
  const editorFetched = page.waitForResponse(/animatedScreens/);
  const { diner, route } = await openOwnRoute(page, server);
  await (await editorFetched).finished();
  await context.setOffline(true);
  await tap(page, "Edit");
  await tap(page, "Remove Casa Verde");
  await tap(page, "Save route");
  await expect(page.getByText("Directions pending")).toBeVisible();
  await checkScreen(page, "route-pending");

  await editRoute(diner, route, { title: "From the tablet" });
  await context.setOffline(false);
  await expect(page.getByText("We kept both")).toBeVisible();
  await page.goto("/routes?tab=mine");
  await expect(page.getByTestId("route-card")).toContainText([
    /From the tablet.*3 stops/,
    /\(other version\).*2 stops/,
  ]);
  await checkScreen(page, "routes-mine");
});

test("a stop that is closed on arrival is swapped, in a copy of the curated route", async ({
  page,
  server,
}) => {
  await signIn(page, server, TEST_LOGINS.diner.email);
  const { id } = await server.db.row(
    "select id from routes where title = 'A course at every quay'",
  );
  // Its first stop is a bar, and at this hour only the pubs are open.
  await page.goto(`/routes/${id}?time=14:00`);
  await tap(page, /from 14:00/);
  await tap(page, "An hour earlier");
  await checkScreen(page, "route-start");
  await tap(page, "Done");

  const firstStop = page.getByTestId("timetable-stop").first();
  await expect(firstStop).toContainText(/13:00.*Not open until/);
  await checkScreen(page, "route-detail");
  await tap(firstStop, /^Swap/);
  const choice = page.getByRole("button", { name: /from there/ }).first();
  await choice.waitFor();
  await checkScreen(page, "route-swap");
  await choice.click();

  await expect(firstStop).toContainText(/13:00.*stay 40 min/);
  await expect(page.getByText("Only me")).toBeVisible();
});
