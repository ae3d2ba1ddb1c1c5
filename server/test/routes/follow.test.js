import assert from "node:assert/strict";
import { after, test } from "node:test";
import { followRoute } from "@morselway/rules/routes/follow";
import {
  addRoute,
  addVenuesAlong,
  editRoute,
  stopsAt,
} from "../../../test/support/routes.js";
import { startTestServer } from "../../../test/support/server.js";
import { addStreetGrid } from "../../../test/support/streets.js";
import { addVenue, CENTRE, metersNorth } from "../../../test/support/venues.js";

const server = await startTestServer();
after(server.close);
await addStreetGrid(server);
const venues = await addVenuesAlong(server, [100, 600, 1100]);
const [first, second, third] = venues;
const ana = await server.signIn();

const progressOn = async ({ id }) =>
  (await ana.get(`/routes/${id}`)).body.progress;
const visitPath = (route, venue) => `/routes/${route.id}/progress/${venue.id}`;

test("after a reorder, the same venue is still the visited one", async () => {
  const route = await addRoute(ana, venues);
  await ana.put(visitPath(route, first));
  const { progress } = await editRoute(ana, route, {
    stops: stopsAt([second, third, first]),
  });
  assert.deepEqual(
    [progress.visitedVenueIds, progress.visitedStops],
    [[first.id], [2]],
  );
});

test("replaying a queue of start, visits and undo changes nothing", async () => {
  const route = await addRoute(ana, venues);
  const replay = async () => {
    await ana.put(`/routes/${route.id}/progress`);
    await ana.put(visitPath(route, first));
    await ana.put(visitPath(route, second));
    await ana.delete(visitPath(route, second));
    return (await ana.put(visitPath(route, { id: "taken-off-since" }))).body;
  };
  const once = await replay();
  server.clock.advance({ hours: 1 });
  assert.deepEqual(once.visitedVenueIds, [first.id]);
  assert.deepEqual(await replay(), once);

  await ana.delete(`/routes/${route.id}/progress`);
  assert.equal(await progressOn(route), null);
});

test("visits from two devices add up, and a friend's progress is their own", async () => {
  const route = await addRoute(ana, venues, { visibility: "link" });
  const ben = await server.signIn();
  const [bens] = await Promise.all([
    ben.put(`${visitPath(route, second)}?slug=${route.shareSlug}`),
    ana.put(visitPath(route, first)),
    ana.put(visitPath(route, third)),
  ]);
  assert.deepEqual(bens.body.visitedStops, [1]);
  assert.deepEqual((await progressOn(route)).visitedStops, [0, 2]);
});

test("directions lead past a stop that closes for good, until it comes back", async (t) => {
  const [detour] = await addVenuesAlong(server, [3100]);
  const setStatus = (status) =>
    addVenue(server, { id: detour.id, ...metersNorth(3100), status });
  const saved = await addRoute(ana, [first, detour, third], {
    visibility: "community",
  });
  const read = async () => (await ana.get(`/routes/${saved.id}`)).body;
  const { mock } = t.mock.method(server.context.streets, "legs");

  await setStatus("closed_for_good");
  const route = await read();
  const { next, stops } = followRoute(route, [first.id]);
  assert.deepEqual(
    stops.map(({ state }) => state),
    ["visited", "closed", "next"],
  );
  assert.equal(next.leg.steps[0].text, "Walk north on Avenue 0.");
  assert.equal(Math.round(next.leg.meters / 100), 10);

  assert.deepEqual(await read(), route);
  assert.equal(mock.callCount(), 1);
  const [card] = (await ana.get("/routes", { tab: "community", ...CENTRE }))
    .body.routes;
  assert.equal(card.durationSeconds, (90 + 12 + 90) * 60);

  await setStatus("open");
  const reopened = await read();
  assert.deepEqual(
    [reopened.bypasses, reopened.durationSeconds],
    [[], saved.durationSeconds],
  );
});
