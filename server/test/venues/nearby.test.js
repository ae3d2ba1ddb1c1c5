import assert from "node:assert/strict";
import { after, test } from "node:test";
import { weeklyHours } from "@morselway/rules/venues/hours";
import { startTestServer } from "../../../test/support/server.js";
import { addVenue, CENTRE, metersNorth } from "../../../test/support/venues.js";
import { recordManyFacts } from "../../src/venues/facts.js";

const server = await startTestServer();
after(server.close);

const get = async (path, query) =>
  (await server.guest.get(path, { ...CENTRE, ...query })).body;
const namesFor = async (query) =>
  (await get("/venues", query)).venues.map(({ name }) => name);

const STREET = {
  100: {
    name: "Lina's Deli",
    tags: ["vegan"],
    priceLevel: 2,
    cuisine: ["sandwiches"],
  },
  200: {
    name: "Döner Haus",
    priceLevel: 2,
    cuisine: ["kebab", "turkish"],
    externalRating: 4.1,
  },
  300: {
    name: "Moda",
    district: "Kadıköy",
    tags: ["vegan", "view"],
    priceLevel: 3,
    cuisine: ["turkish"],
  },
  400: { name: "Alte Straße", tags: ["view"], externalRating: 4.8 },
  1999: { name: "100% Saft" },
  2001: { name: "Doener Express" },
};
for (const [meters, facts] of Object.entries(STREET))
  await addVenue(server, { ...metersNorth(meters), ...facts });

test("by default, venues within 2 km come nearest first", async () => {
  const { venues, next } = await get("/venues");
  assert.deepEqual(
    venues.map(({ distanceMeters }) => distanceMeters),
    [100, 200, 300, 400, 1999],
  );
  assert.equal(next, null);
});

test("filters are AND across groups and OR within one, unless all must match", async () => {
  assert.deepEqual(await namesFor({ tags: "vegan", budget: "2" }), [
    "Lina's Deli",
  ]);
  assert.deepEqual(await namesFor({ tags: "vegan,view" }), [
    "Lina's Deli",
    "Moda",
    "Alte Straße",
  ]);
  assert.deepEqual(await namesFor({ tags: "vegan,view", matchAll: "true" }), [
    "Moda",
  ]);
});

test("a vegan place shows under vegetarian", async () => {
  assert.deepEqual(await namesFor({ tags: "vegetarian" }), [
    "Lina's Deli",
    "Moda",
  ]);
});

test("search forgives the ways people type, and takes no wildcards", async () => {
  const searches = [
    [["kadikoy", "KADIKÖY", "turkish moda"], ["Moda"]],
    [["lina’s", "lina's", "linas", " deli  LINA "], ["Lina's Deli"]],
    [["strasse", "Straße"], ["Alte Straße"]],
    [
      ["doener", "Döner"],
      ["Döner Haus", "Doener Express"],
    ],
    [["doner", "kebab"], ["Döner Haus"]],
    [
      ["kebabs", "doner?", "Doner!", "doner and kebab", "doner & kebab"],
      ["Döner Haus"],
    ],
    [["saft restaurants"], ["100% Saft"]],
    [["%"], ["100% Saft"]],
    [["_", "\\"], []],
  ];
  for (const [typed, names] of searches)
    for (const q of typed)
      assert.deepEqual(await namesFor({ q, radiusKm: 3 }), names, q);
});

test("the cuisines in range come with counts, commonest first", async () => {
  assert.deepEqual((await get("/venues/facets")).cuisines, [
    { id: "turkish", count: 2 },
    { id: "kebab", count: 1 },
    { id: "sandwiches", count: 1 },
  ]);
});

test("a search reaches across the antimeridian and the pole", async () => {
  await addVenue(server, { name: "Dateline", lat: -16.8, lng: -179.999 });
  await addVenue(server, { name: "Station", lat: -89.995, lng: 170 });
  assert.deepEqual(await namesFor({ lat: -16.8, lng: 179.999 }), ["Dateline"]);
  assert.deepEqual(
    await namesFor({ lat: -89.995, lng: -10, sort: "appRating" }),
    ["Station"],
  );
});

test("Open now reads the venue's own clock", async () => {
  const istanbul = { lat: 40.99, lng: 29.03 };
  const openingHours = weeklyHours([{ day: 5, from: 540, to: 1080 }]);
  await addVenue(server, { name: "Kahve", ...istanbul, openingHours });
  server.clock.set("2027-01-09T17:00Z");
  assert.deepEqual(await namesFor({ ...istanbul, openNow: "true" }), []);
  server.clock.set("2027-01-09T06:00Z");
  assert.deepEqual(await namesFor({ ...istanbul, openNow: "true" }), ["Kahve"]);
});

test("a crowded map counts every match in clusters, and a closer view gives points", async () => {
  const tokyo = { lat: 35.68, lng: 139.76 };
  const stalls = Array.from({ length: 1001 }, (_, index) => ({
    venueId: `stall_${index}`,
    facts: { name: "Stall", lat: tokyo.lat + index / 100_000, lng: tokyo.lng },
  }));
  await recordManyFacts(server.context, "import", stalls);

  const { clusters } = await get("/venues/map", tokyo);
  assert.ok(clusters.length > 1);
  assert.equal(
    clusters.reduce((sum, { count }) => sum + count, 0),
    1001,
  );
  const closer = await get("/venues/map", { ...tokyo, viewKm: 0.1 });
  assert.deepEqual([closer.points.length, closer.clusters], [90, []]);
});

test("a venue's page keeps its tax number and printed names private", async () => {
  const { id } = await addVenue(server, {
    lat: 0,
    taxNumber: "DE123456789",
    receiptNames: ["Verde GmbH"],
  });
  const venue = await get(`/venues/${id}`);
  assert.equal(venue.name, "Casa Verde");
  assert.doesNotMatch(JSON.stringify(venue), /DE123456789|GmbH/);
  assert.equal((await get("/venues/nowhere")).code, "venue_not_found");
});

test("a bad query is refused with its cause", async () => {
  const refusals = [
    [{ lat: "" }, /latitude/],
    [{ lng: "181" }, /longitude/],
    [{ radiusKm: "11" }, /radius/],
    [{ limit: "101" }, /limit/],
    [{ budget: "5" }, /budget/],
    [{ cuisine: "lunar" }, /cuisine/],
    [{ sort: "name" }, /sort/],
    [{ cursor: "abc" }, /Load the list again/],
    [{ q: "a".repeat(101) }, /100 characters/],
  ];
  for (const [query, cause] of refusals) {
    const { status, body } = await server.guest.get("/venues", {
      ...CENTRE,
      ...query,
    });
    assert.equal(status, 400);
    assert.match(body.message, cause);
  }
  assert.equal((await server.guest.get("/venues/a%00b")).status, 400);
});
