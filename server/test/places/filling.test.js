import assert from "node:assert/strict";
import { test } from "node:test";
import { distanceMeters } from "@morselway/rules/geo";
import fc from "fast-check";
import { providerPlace, refuse } from "../../../test/support/placesApi.js";
import { addVenue, CENTRE } from "../../../test/support/venues.js";
import { quartersOf, rootsUnder, touches } from "../../src/places/grid.js";
import {
  discover,
  look,
  settled,
  startWithProvider,
  streetOf,
} from "./support.js";

test("every point of a search lies in one of its areas, at every depth", () => {
  const within = (limit) =>
    fc
      .integer({ min: -limit * 1000, max: limit * 1000 })
      .map((steps) => steps / 1000);
  fc.assert(
    fc.property(
      within(90),
      within(180),
      within(0.1),
      within(0.1),
      (lat, lng, north, east) => {
        const point = {
          lat: Math.max(-90, Math.min(90, lat + north)),
          lng: lng + east,
          radiusMeters: 0,
        };
        let areas = rootsUnder({
          lat,
          lng,
          radiusMeters: distanceMeters({ lat, lng }, point) + 1,
        });
        do {
          const holding = areas.filter((area) => touches(area, point));
          assert.notEqual(holding.length, 0);
          areas = holding.slice(0, 200).flatMap(quartersOf);
        } while (areas.length > 0);
      },
    ),
    { seed: 7, numRuns: 100 },
  );
});

test("a new area is split until all of it is found, and then costs nothing", async (t) => {
  const { server, api } = await startWithProvider(t, [
    ...streetOf(60),
    providerPlace("new", "Unrated", CENTRE),
  ]);
  const venues = await settled(server);
  assert.equal(venues.length, 61);
  assert.equal(
    venues.filter(({ externalSource }) => externalSource === "Atlas").length,
    60,
  );

  api.calls = [];
  assert.ok(!(await look(server)).body.filling);
  assert.deepEqual(api.calls, []);
});

test("a hundred people on two processes cost what one does, and none waits for the provider", async (t) => {
  const alone = await startWithProvider(t, streetOf(30));
  await look(alone.server);

  const { server, api, startProcess } = await startWithProvider(
    t,
    streetOf(30),
  );
  const processes = [server, await startProcess()];
  const answers = await Promise.all(
    Array.from({ length: 100 }, (_, index) =>
      discover(processes[index % 2], { from: `192.0.2.${index}` }),
    ),
  );
  assert.ok(answers.every(({ body }) => body.filling));
  await Promise.all(processes.map(({ drainJobs }) => drainJobs()));
  assert.equal(api.calls.length, alone.api.calls.length);
  assert.equal((await discover(server)).body.venues.length, 30);
});

test("one guest gets a quarter of the budget, which holds across processes until the next day", async (t) => {
  const { server, api, startProcess } = await startWithProvider(t, [], {
    PLACES_DAILY_CALLS: "8",
  });
  const processes = [server, await startProcess()];
  const roam = (guest) =>
    look(processes[guest % 2], {
      lat: 10 + guest,
      radiusKm: 10,
      from: `192.0.2.${guest}`,
    });
  await roam(0);
  assert.equal(api.calls.length, 2);
  await Promise.all([1, 2, 3, 4, 5].map(roam));
  assert.equal(api.calls.length, 8);
  server.clock.advance({ days: 1 });
  await roam(0);
  assert.equal(api.calls.length, 10);
});

test("a failing provider is left alone for a while, and breaks nothing", async (t) => {
  const { server, api, logs } = await startWithProvider(t, streetOf(3));
  const key = api.settings.PLACES_KEY;
  await addVenue(server);
  const failures = [
    (reply) => reply.hijack().raw.destroy(),
    () => refuse(500, "Internal error."),
    () => refuse(429, "Quota exceeded."),
    () => refuse(403, `The key ${key} is suspended.`),
    (reply) => reply.type("text/html").send(`<p>${key}`),
    (reply) => reply.send({ places: "many" }),
    (reply) => reply.send({ error: { code: 500 } }),
    (reply) => reply.redirect("/image"),
  ];
  for (const failure of failures) {
    Object.assign(api, { misbehave: failure, calls: [] });
    assert.equal((await look(server)).body.venues.length, 1);
    const tried = api.calls.length;
    assert.ok(tried > 0 && api.calls.every(({ url }) => url !== "/image"));
    await look(server);
    assert.equal(api.calls.length, tried);
    server.clock.advance({ minutes: 16 });
  }
  api.misbehave = null;
  assert.equal((await settled(server)).length, 4);
  assert.match(logs.join(), /The place provider failed/);
  assert.ok(!logs.join().includes(key));
});

test("finds a place across the antimeridian, and stops splitting at one crowded address", async (t) => {
  const stalls = Array.from({ length: 25 }, (_, index) =>
    providerPlace(`s${index}`, `Stall ${index}`, CENTRE),
  );
  const { server, api } = await startWithProvider(t, [
    providerPlace("east", "Date Line", { lat: -16.8, lng: -179.999 }),
    ...stalls,
  ]);
  assert.equal(
    (await settled(server, { lat: -16.8, lng: 179.999 }))[0].name,
    "Date Line",
  );
  assert.equal((await settled(server)).length, 20);
  assert.ok(api.calls.length < 120);
});
