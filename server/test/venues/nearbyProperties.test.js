import assert from "node:assert/strict";
import { after, test } from "node:test";
import { distanceMeters } from "@morselway/rules/geo";
import { openStateAt, weeklyHours } from "@morselway/rules/venues/hours";
import fc from "fast-check";
import { startTestServer } from "../../../test/support/server.js";
import { CENTRE } from "../../../test/support/venues.js";
import { recordManyFacts } from "../../src/venues/facts.js";
import { findNearby } from "../../src/venues/nearby.js";
import { countMatches, mapMatches } from "../../src/venues/overview.js";
import { readVenues } from "../../src/venues/read.js";

const { context, db, close } = await startTestServer({
  now: "2027-03-20T12:00Z",
});
after(close);

const TAGS = ["vegan", "view", "pet_friendly"];
const CUISINES = ["thai", "pizza", "sushi"];
const MOODS = ["cosy", "quiet"];

// A coarse grid puts several venues on one spot, so pages end inside ties.
const onGrid = (degrees) =>
  fc.integer({ min: -3, max: 3 }).map((step) => degrees + step * 0.007);

const anyHours = fc
  .tuple(fc.nat(1439), fc.integer({ min: 300, max: 1300 }), fc.boolean())
  .map(([from, length, hasHoliday]) => ({
    ...weeklyHours(
      [0, 4, 5, 6].map((day) => ({ day, from, to: from + length })),
    ),
    exceptions: hasHoliday
      ? {
          "2027-03-28": [
            { from: 0, to: 600 },
            { from: 600, to: 900, doubt: "unknown" },
          ],
        }
      : {},
  }));

const anyFacts = fc.record({
  name: fc.constantFrom("Olive", "Anchor"),
  lat: onGrid(CENTRE.lat + 0.0011),
  lng: onGrid(CENTRE.lng + 0.0017),
  status: fc.constantFrom(
    "open",
    "open",
    "open",
    "closed_for_now",
    "closed_for_good",
  ),
  timeZone: fc.constantFrom("Europe/Berlin", "Europe/Istanbul"),
  cuisine: fc.subarray(CUISINES),
  tags: fc.subarray(TAGS),
  atmosphere: fc.subarray(MOODS),
  priceLevel: fc.constantFrom(null, 1, 2, 3),
  externalRating: fc.constantFrom(null, 1, 4.2, 4.3, 5),
  openingHours: fc.option(anyHours),
});

const seldom = (arbitrary) =>
  fc.oneof(fc.constant(undefined), fc.constant(undefined), arbitrary);
const someOf = (values) => seldom(fc.subarray(values, { minLength: 1 }));

const anyQuery = fc.record({
  lat: fc.constant(CENTRE.lat),
  lng: fc.constant(CENTRE.lng),
  radiusKm: fc.constantFrom(0.5, 2, 10),
  sort: fc.constantFrom("distance", "appRating", "externalRating"),
  cuisine: someOf(CUISINES),
  budget: someOf([1, 2, 3]),
  atmosphere: someOf(MOODS),
  tags: someOf(TAGS),
  matchAll: fc.boolean(),
  prefer: fc.subarray(TAGS),
  q: seldom(fc.constant("Olive")),
  openAt: fc.option(
    fc.date({
      min: new Date("2027-03-27"),
      max: new Date("2027-03-30"),
      noInvalidDate: true,
    }),
    { freq: 2 },
  ),
  limit: fc.integer({ min: 3, max: 25 }),
});

const ids = await recordManyFacts(
  context,
  "import",
  fc
    .sample(anyFacts, { seed: 1, numRuns: 200 })
    .map((facts, index) => ({ venueId: `v${index}`, facts })),
);
await db.run(
  "update venues set app_rating = 3 + key % 4 / 2.0 where key % 3 = 0",
);
const everyVenue = await readVenues(context, ids);

const expectedIds = (query) => {
  const has = (wanted, held, how = "some") =>
    !wanted || wanted[how]((value) => held.includes(value));
  const tierOf = ({ tags }) =>
    2 - has(query.prefer, tags, "every") - has(query.prefer, tags);
  return everyVenue
    .filter(
      (venue) =>
        venue.status !== "closed_for_good" &&
        distanceMeters(query, venue) <= query.radiusKm * 1000 &&
        has(query.cuisine, venue.cuisine) &&
        has(query.budget, [venue.priceLevel]) &&
        has(query.atmosphere, venue.atmosphere) &&
        has(query.tags, venue.tags, query.matchAll ? "every" : "some") &&
        (!query.q || venue.name === query.q) &&
        (!query.openAt || openStateAt(venue, query.openAt).state === "open"),
    )
    .sort(
      (a, b) =>
        tierOf(a) - tierOf(b) ||
        (b[query.sort] ?? 0) - (a[query.sort] ?? 0) ||
        distanceMeters(query, a) - distanceMeters(query, b),
    )
    .map(({ id }) => id);
};

const pagedIds = async (query) => {
  const { venues, next } = await findNearby(context, query);
  return [
    ...venues.map(({ id }) => id),
    ...(next ? await pagedIds({ ...query, cursor: next }) : []),
  ];
};

test("for any query, the pages, the count and the map agree with a plain filter and sort", () =>
  fc.assert(
    fc.asyncProperty(anyQuery, async (query) => {
      const expected = expectedIds(query);
      assert.deepEqual(await pagedIds(query), expected);
      assert.equal((await countMatches(context, query)).count, expected.length);
      const { points } = await mapMatches(context, query);
      assert.deepEqual(points.map(({ id }) => id).sort(), expected.sort());
    }),
    { seed: 1, numRuns: 150 },
  ));
