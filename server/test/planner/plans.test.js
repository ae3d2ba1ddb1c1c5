import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, test } from "node:test";
import { weeklyHours } from "@morselway/rules/venues/hours";
import { startTestServer } from "../../../test/support/server.js";
import { addVenue, metersNorth } from "../../../test/support/venues.js";

let server;
before(
  async () => (server = await startTestServer({ now: "2027-02-10T09:00Z" })),
);
after(() => server.close());

const daily = (from, to) =>
  weeklyHours(
    [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, from: from * 60, to: to * 60 })),
  );

let towns = 0;

/** Venues as `name: [meters along one road, facts]`, far from every other test's. Its plan is dinner at 20:00, then two bars. */
const townWith = async (venues, preferences = {}) => {
  const origin = (towns += 1) * 10_000;
  for (const [name, [meters, facts]] of Object.entries(venues)) {
    await addVenue(server, {
      name,
      openingHours: daily(8, 26),
      ...metersNorth(origin + meters),
      ...facts,
    });
  }
  const diner = await server.signIn();
  await diner.put("/preferences", preferences);
  const wish = {
    theme: "evening_out",
    date: "2027-02-13",
    startTime: "20:00",
    mode: "walk",
    ...metersNorth(origin),
  };
  return {
    diner,
    plan: async (changes) =>
      (await diner.post("/plans", { ...wish, ...changes })).body,
  };
};

const BAR = { kind: "bar" };
const BARS = { Tap: [120, BAR], Cask: [240, BAR] };
const names = ({ stops }) => stops.map(({ venue }) => venue.name);
const ids = ({ stops }) => stops.map(({ venueId }) => venueId);

test("a plan follows the venues' clock, and saves as a route with the same legs", async () => {
  const { diner, plan } = await townWith({
    Bistro: [0],
    Beans: [5, { kind: "cafe" }],
    ...BARS,
  });
  const draft = await plan({ district: "Old Harbour" });
  assert.deepEqual(
    draft.stops.map(({ course, venue, arrivesAt }) => [
      course,
      venue.name,
      arrivesAt,
    ]),
    [
      ["Dinner", "Bistro", "2027-02-13T19:00:00.000Z"],
      ["Drinks", "Tap", "2027-02-13T20:32:00.000Z"],
      ["Nightcap", "Cask", "2027-02-13T21:49:00.000Z"],
    ],
  );
  assert.deepEqual(
    [draft.title, draft.startTime, draft.unmet],
    ["Evening out in Old Harbour", "20:00", []],
  );

  const saved = await diner.put(`/routes/${randomUUID()}`, {
    ...draft,
    visibility: "private",
  });
  assert.deepEqual(saved.body.legs, draft.legs);
});

test("a venue that closes during the stay, once the walk is counted, is passed over", async () => {
  const { plan } = await townWith({
    Early: [0, { openingHours: daily(12, 21) }],
    Bistro: [300],
    JustShut: [410, { ...BAR, openingHours: daily(12, 22.75) }],
    Tap: [700, BAR],
    Cask: [800, BAR],
  });
  assert.deepEqual(names(await plan()), ["Bistro", "Tap", "Cask"]);
});

test("unknown hours are the last resort, and the plan says so", async () => {
  const mystery = { Mystery: [0, { openingHours: null }], ...BARS };
  const withChoice = await townWith({ ...mystery, Distant: [1900] });
  assert.equal(names(await withChoice.plan())[0], "Distant");

  const draft = await (await townWith(mystery)).plan();
  assert.deepEqual(draft.unmet, [
    "No place that fits dinner is known to be open. Check the hours of Mystery.",
  ]);
});

test("diet, budget and cuisine count for more than distance", async () => {
  const fits = { tags: ["vegan"], cuisine: ["thai"], priceLevel: 2 };
  const { plan } = await townWith(
    {
      Meaty: [0, { ...fits, tags: [] }],
      Dear: [10, { ...fits, priceLevel: 3 }],
      Greek: [20, { ...fits, cuisine: ["greek"] }],
      Right: [-900, fits],
      ...BARS,
    },
    { tags: ["vegan"], cuisines: ["thai"], budget: 2 },
  );
  const draft = await plan();
  assert.deepEqual([names(draft)[0], draft.unmet], ["Right", []]);
});

test("each wish that can't be met is named", async () => {
  const { plan } = await townWith(
    { Grill: [0, { priceLevel: 4 }], Tap: BARS.Tap },
    { tags: ["vegan", "view"], cuisines: ["thai"], budget: 1 },
  );
  assert.deepEqual((await plan()).unmet, [
    "Nothing else nearby is open for nightcap, so the plan does without.",
    "No vegan place fits dinner. Check the menu at Grill.",
    "No place within your budget fits dinner. Expect to pay more at Grill.",
    "No place with your favourite cuisines fits dinner.",
    "“With a view” isn't confirmed for any stop.",
  ]);
});

test("a good rating is worth a short detour, but not a trek", async () => {
  const rated = (externalRating) => ({
    externalRating,
    externalRatingCount: 300,
  });
  const { plan } = await townWith({
    Poor: [100, rated(3.2)],
    Good: [-50, rated(4.6)],
    Best: [-1800, rated(4.9)],
    ...BARS,
  });
  assert.equal(names(await plan())[0], "Good");
});

test("closeness is by street: a bar across the river loses to one further along this bank", async (t) => {
  const { plan } = await townWith({ Bistro: [0], Across: [20, BAR], ...BARS });
  const { streets } = server.context;
  const detour = (to, leg) =>
    to.name === "Across" ? { ...leg, meters: 1500, seconds: 1200 } : leg;
  const { legs, matrix } = streets;
  t.mock.method(streets, "legs", async (points, mode) =>
    (await legs(points, mode)).map((leg) => detour(points[1], leg)),
  );
  t.mock.method(streets, "matrix", async (from, to, mode) =>
    (await matrix(from, to, mode)).map((row) =>
      row.map((leg, index) => detour(to[index], leg)),
    ),
  );
  assert.deepEqual(names(await plan()), ["Bistro", "Tap", "Cask"]);
});

test("another plan differs, even at the cost of a preference, until there is no other", async () => {
  const { plan } = await townWith(
    { Thai: [0, { cuisine: ["thai"] }], Greek: [10], ...BARS },
    { cuisines: ["thai"] },
  );
  const first = await plan();
  const second = await plan({ earlierPlans: [ids(first)] });
  const third = await plan({ earlierPlans: [ids(first), ids(second)] });
  assert.deepEqual([names(first)[0], names(second)[0]], ["Thai", "Greek"]);
  assert.deepEqual(second.unmet, [
    "No other place with your favourite cuisines fits dinner.",
  ]);
  assert.match(third.unmet[0], /^No new plan/);
});

test("a plan that can't be made is refused with the cause", async () => {
  const { plan } = await townWith({ Bistro: [0] });
  assert.match((await plan()).message, /Too few places within 2 km/);
  assert.match((await plan({ lat: 0, lng: 0 })).message, /Too few places/);
  assert.match(
    (await plan({ startTime: "09:00" })).message,
    /between 17:00 and 23:00/,
  );
  assert.match((await plan({ startTime: "25:00" })).message, /like 18:30/);
  assert.match((await plan({ date: "2027-02-30" })).message, /YYYY-MM-DD/);
  assert.match((await plan({ date: "2026-02-13" })).message, /next 14 days/);
  assert.match((await plan({ theme: "family" })).message, /kind of outing/);
});
