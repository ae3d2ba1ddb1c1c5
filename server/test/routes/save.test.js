import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import {
  addRoute,
  addVenuesAlong,
  editRoute,
  routeThrough,
  stopsAt,
} from "../../../test/support/routes.js";
import { startTestServer } from "../../../test/support/server.js";
import { addStreetGrid } from "../../../test/support/streets.js";

const server = await startTestServer();
after(server.close);
await addStreetGrid(server);
const [km0, km3, km1] = await addVenuesAlong(server, [100, 3100, 1100]);
const ana = await server.signIn();

const kilometres = ({ legs }) =>
  legs.map(({ meters }) => Math.round(meters / 100) / 10);

test("stops keep the order they were given in", async () => {
  const route = await addRoute(ana, [km0, km3, km1]);
  assert.deepEqual(
    route.stops.map(({ order, venue }) => [order, venue.id]),
    [
      [0, km0.id],
      [1, km3.id],
      [2, km1.id],
    ],
  );
  assert.deepEqual(kilometres(route), [3, 2]);
  assert.ok(route.legs.every(({ estimated }) => !estimated));
  assert.equal(
    route.totalSeconds,
    route.legs[0].seconds + route.legs[1].seconds,
  );
});

test("reordering recalculates and saves the legs and the total", async () => {
  const route = await addRoute(ana, [km0, km3, km1]);
  await editRoute(ana, route, { stops: stopsAt([km0, km1, km3]) });
  const { body: saved } = await ana.get(`/routes/${route.id}`);
  assert.deepEqual(kilometres(saved), [1, 2]);
  assert.ok(saved.totalSeconds < route.totalSeconds * 0.7);
});

test("legs are calculated again only when the stops or the mode change", async (t) => {
  const route = await addRoute(ana, [km0, km1]);
  const { mock } = t.mock.method(server.context.streets, "legs");
  const renamed = await editRoute(ana, route, {
    title: "A quick one",
    visibility: "link",
    stops: [{ venueId: km0.id, stayMinutes: 10 }, { venueId: km1.id }],
  });
  await ana.get(`/routes/${route.id}`);
  assert.equal(mock.callCount(), 0);
  assert.equal(renamed.durationSeconds, route.durationSeconds - 80 * 60);

  const driven = await editRoute(ana, renamed, { mode: "drive" });
  assert.equal(mock.callCount(), 1);
  assert.ok(driven.totalSeconds < route.totalSeconds / 2);
});

test("a title is tidied, and counted as people count", async () => {
  assert.equal(
    (await addRoute(ana, [km0, km1], { title: "  Tapas\n\0 night " })).title,
    "Tapas night",
  );
  assert.equal(
    (await addRoute(ana, [km0, km1], { title: "🌮".repeat(60) })).title,
    "🌮".repeat(60),
  );
});

const thirteenStops = [...Array(13).keys()].map((number) => ({
  venueId: `v${number}`,
}));

for (const [changes, message] of [
  [{ stops: stopsAt([km0]) }, "Add at least 2 stops."],
  [{ stops: thirteenStops }, "A route can have 12 stops at most."],
  [
    { stops: stopsAt([km0, km1, km0]) },
    "Each place can be on a route only once.",
  ],
  [
    { stops: stopsAt([km0, { id: "nowhere" }]) },
    "We can't find the place at stop 2. Remove it and try again.",
  ],
  [
    { stops: [{ venueId: km0.id, stayMinutes: 0 }, { venueId: km1.id }] },
    "A stay must be from 5 minutes to 8 hours.",
  ],
  [{ title: " ab " }, "The title needs at least 3 characters."],
  [{ title: "x".repeat(61) }, "The title can be 60 characters at most."],
  [{ district: " " }, "The district can't be empty."],
  [{ mode: "fly" }, "Choose walking or driving."],
  [{ startTime: "25:00" }, "The start time must look like 18:30."],
]) {
  test(`a route is refused with "${message}"`, async () => {
    const { status, body } = await ana.put(
      `/routes/${randomUUID()}`,
      routeThrough([km0, km1], changes),
    );
    assert.deepEqual([status, body.message], [400, message]);
  });
}

test("deleting can be repeated, and kills the link", async () => {
  const { id, shareSlug } = await addRoute(ana, [km0, km1], {
    visibility: "link",
  });
  assert.equal((await ana.delete(`/routes/${id}`)).status, 204);
  assert.equal((await ana.delete(`/routes/${id}`)).status, 204);
  assert.equal((await ana.get(`/routes/shared/${shareSlug}`)).status, 404);
});

test("a copy is private, is made once, and outlives the original and its author", async () => {
  const [author, ben] = [await server.signIn(), await server.signIn()];
  const original = await addRoute(author, [km0, km1], {
    visibility: "community",
  });
  const id = randomUUID();
  const copy = () => ben.post(`/routes/${original.id}/copy`, { id });

  await Promise.all([copy(), copy()]);
  await editRoute(author, original, { title: "Changed since" });
  await author.delete("/me");
  assert.equal((await copy()).status, 200);

  const { routes } = (await ben.get("/routes/mine")).body;
  assert.deepEqual(
    routes.map((route) => [
      route.id,
      route.title,
      route.visibility,
      route.ownerId,
      route.legs,
    ]),
    [[id, "Harbour walk", "private", ben.user.id, original.legs]],
  );
  assert.equal((await ben.get(`/routes/${original.id}`)).status, 404);
});
