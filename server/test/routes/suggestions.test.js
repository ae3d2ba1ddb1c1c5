import assert from "node:assert/strict";
import { after, test } from "node:test";
import { weeklyHours } from "@morselway/rules/venues/hours";
import fc from "fast-check";
import {
  addRoute,
  addVenuesAlong,
  editRoute,
  stopsAt,
} from "../../../test/support/routes.js";
import { startTestServer } from "../../../test/support/server.js";
import { addStreetGrid } from "../../../test/support/streets.js";
import { addVenue, metersNorth } from "../../../test/support/venues.js";
import { quickestOrder } from "../../src/routes/quickestOrder.js";

const server = await startTestServer({ now: "2027-01-07T12:00Z" });
after(server.close);
await addStreetGrid(server);
const ana = await server.signIn();

const askForOrder = async (venues) =>
  (
    await ana.post("/routes/shortest-order", {
      mode: "walk",
      stops: stopsAt(venues),
    })
  ).body;

test("the shortest order keeps both ends, and saves what it says it will", async () => {
  const venues = await addVenuesAlong(server, [600, 3100, 100, 1600, 2600]);
  const route = await addRoute(ana, venues);
  const { venueIds, savedSeconds, savedMeters } = await askForOrder(venues);
  const shorter = await editRoute(ana, route, {
    stops: venueIds.map((venueId) => ({ venueId })),
  });

  assert.deepEqual(shorter.stopNames, [
    "At 600",
    "At 100",
    "At 1600",
    "At 3100",
    "At 2600",
  ]);
  assert.deepEqual(
    [savedSeconds, savedMeters],
    [
      route.totalSeconds - shorter.totalSeconds,
      route.totalMeters - shorter.totalMeters,
    ],
  );
});

test("an order that can't be bettered is left alone", async () => {
  const venues = await addVenuesAlong(server, [100, 600, 1100, 1600]);
  const { venueIds, savedSeconds } = await askForOrder(venues);
  assert.deepEqual([venueIds, savedSeconds], [venues.map(({ id }) => id), 0]);
});

const everyOrder = (stops) =>
  stops.length === 0
    ? [[]]
    : stops.flatMap((stop) =>
        everyOrder(stops.filter((other) => other !== stop)).map((rest) => [
          stop,
          ...rest,
        ]),
      );

test("no order beats the quickest, on one-way streets too", () => {
  const six = (item) => fc.array(item, { minLength: 6, maxLength: 6 });
  fc.assert(
    fc.property(six(six(fc.nat(1000))), (seconds) => {
      const total = (order) =>
        order
          .slice(1)
          .reduce((sum, to, index) => sum + seconds[order[index]][to], 0);
      const orders = everyOrder([1, 2, 3, 4]).map((middle) => [
        0,
        ...middle,
        5,
      ]);
      const found = quickestOrder(seconds);
      assert.ok(orders.map(String).includes(String(found)));
      assert.equal(total(found), Math.min(...orders.map(total)));
    }),
    { seed: 6 },
  );
});

test("Swap offers similar places that stay open, preferences first", async () => {
  const addPlace = (name, meters, closingHour, facts) =>
    addVenue(server, {
      name,
      kind: "ice_cream",
      ...metersNorth(meters),
      openingHours:
        closingHour &&
        weeklyHours([{ day: 5, from: 600, to: closingHour * 60 }]),
      ...facts,
    });
  const stop = await addPlace("Gelato Nove", 0, 19);
  const onRoute = await addPlace("Already a stop", 10, 23);
  await addPlace("Closes during the stay", 20, 20);
  await addPlace("Hours unknown", 30, undefined);
  await addPlace("A bar", 40, 23, { kind: "bar" });
  await addPlace("A café", 50, 23, { kind: "cafe" });
  await addPlace("Ices", 300, 23);
  await addPlace("Vegan ices", 900, 23, { tags: ["vegan"] });
  await addPlace("Too far to walk", 3000, 23);

  const { body } = await server.guest.get("/routes/swaps", {
    venueId: stop.id,
    arrivesAt: "2027-01-09T19:45:00+01:00",
    stayMinutes: 30,
    mode: "walk",
    prefer: "vegan",
    exclude: onRoute.id,
  });
  assert.deepEqual(
    body.venues.map(({ name }) => name),
    ["Vegan ices", "Ices", "A café"],
  );
});

test("Swap refuses an arrival thousands of years away", async () => {
  const { body } = await server.guest.get("/routes/swaps", {
    venueId: "any",
    arrivesAt: "9999-01-09T19:45:00Z",
    stayMinutes: 30,
    mode: "walk",
  });
  assert.equal(body.message, "That arrival is too far from today.");
});

test("stops at the ends of the earth are ordered by estimates", async () => {
  const venues = [];
  for (const place of [
    {},
    { lat: 90, lng: 180 },
    { lat: 60 },
    { lat: 0, lng: -179.999 },
  ])
    venues.push(await addVenue(server, place));
  const { venueIds, estimated } = await askForOrder(venues);
  assert.deepEqual([venueIds[1], estimated], [venues[2].id, true]);
});
