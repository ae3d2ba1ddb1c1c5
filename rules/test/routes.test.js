import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { followRoute } from "../src/routes/follow.js";
import {
  buildTimetable,
  nextStart,
  routeTotals,
  startInstant,
} from "../src/routes/timetable.js";
import { weeklyHours } from "../src/venues/hours.js";
import { KINDS } from "../src/venues/vocabulary.js";

const SATURDAY = "2027-01-09";
const BERLIN = [
  { from: 0, minutes: 60 },
  { from: Date.parse("2027-03-28T01:00Z"), minutes: 120 },
];
const GONE = { status: "closed_for_good" };

const saturdays = (...ranges) => ({
  openingHours: weeklyHours(
    ranges.map(([from, to]) => ({ day: 5, from: from * 60, to: to * 60 })),
  ),
});

const routeOf = (...stops) => ({
  mode: "walk",
  theme: "cafe_crawl",
  stops: stops.map(({ stayMinutes = null, ...facts }, index) => ({
    venueId: `v${index}`,
    stayMinutes,
    venue: {
      id: `v${index}`,
      lat: index / 200,
      lng: 0,
      kind: "restaurant",
      status: "open",
      utcOffsets: BERLIN,
      ...facts,
    },
  })),
  legs: stops.slice(1).map(() => ({ meters: 700, seconds: 530 })),
});

const timetableFrom = (route, time, date = SATURDAY) =>
  buildTimetable(route, startInstant(route, { date, time }));

test("arrivals add up from the travel and stays that are shown", () => {
  const route = routeOf(
    { kind: "cafe" },
    {},
    { kind: "ice_cream", stayMinutes: 30 },
    { kind: "bar", stayMinutes: 120 },
  );
  assert.deepEqual(
    timetableFrom(route, "17:00").map((stop) => stop.arrivalTime),
    ["17:00", "17:54", "19:33", "20:12"],
  );
  assert.deepEqual(routeTotals(route), {
    meters: 2100,
    travelSeconds: 27 * 60,
    durationSeconds: (5 * 60 + 12) * 60,
  });
});

for (const [time, problem] of [
  ["11:00", "Not open until 12:00"],
  ["12:00", undefined],
  ["13:30", undefined],
  ["13:31", "Closes during your stay (15:00)"],
  ["15:00", "Closed by then (15:00)"],
  ["18:30", "Not open until 19:00"],
  ["23:59", undefined],
]) {
  test(`90 minutes from ${time} at a place open 12–15 and 19–02: ${problem ?? "fine"}`, () => {
    const [stop] = timetableFrom(routeOf(saturdays([12, 15], [19, 26])), time);
    assert.equal(stop.problem?.text, problem);
  });
}

test("a day off and a closure are problems, but unknown hours are not", () => {
  const route = routeOf(
    saturdays([9, 17]),
    { status: "closed_for_now" },
    GONE,
    {},
  );
  assert.deepEqual(
    timetableFrom(route, "12:00", "2027-01-11").map(
      ({ problem, hoursUnknown }) => [problem?.text, hoursUnknown],
    ),
    [
      ["Closed that day", false],
      ["Closed for now", false],
      ["Closed", false],
      [undefined, true],
    ],
  );
});

test("a night out loses an hour when the clocks go forward", () => {
  const route = routeOf({ stayMinutes: 171 }, saturdays([22, 28]));
  const [, bar] = timetableFrom(route, "23:30", "2027-03-27");
  assert.deepEqual(
    [bar.arrivalTime, bar.problem.text],
    ["03:30", "Closes during your stay (04:00)"],
  );
});

test("the next start goes by the venue's day, not the phone's", () => {
  const route = routeOf({}, {});
  const lateFridayInLondon = new Date("2027-01-08T23:30Z");
  assert.deepEqual(nextStart(route, lateFridayInLondon), {
    date: SATURDAY,
    time: "10:00",
  });
  assert.deepEqual(
    nextStart({ ...route, startTime: "00:15" }, lateFridayInLondon),
    { date: "2027-01-10", time: "00:15" },
  );
});

test("following starts at the first stop in business, and finishes without the closed ones", () => {
  const route = routeOf(GONE, {}, {}, GONE);
  const { next } = followRoute(route, []);
  assert.deepEqual([next.venueId, next.leg], ["v1", null]);
  assert.equal(followRoute(route, ["v1"]).next.leg, route.legs[1]);

  const { stops, ...finished } = followRoute(route, ["v2", "v1", "taken-off"]);
  assert.deepEqual(finished, { next: null, visitedCount: 2, stopCount: 2 });
});

test("the way past closed stops is the server's, or a straight line until that arrives", () => {
  const route = routeOf({}, GONE, GONE, {});
  const bypass = { fromVenueId: "v0", toVenueId: "v3" };
  assert.equal(
    followRoute({ ...route, bypasses: [bypass] }, ["v0"]).next.leg,
    bypass,
  );
  const { estimated, meters } = followRoute(route, ["v0"]).next.leg;
  assert.deepEqual([estimated, meters], [true, 1668]);
});

test("any timetable ends after exactly the duration on the route's card", () => {
  const anyStop = fc.record({
    kind: fc.constantFrom(...Object.keys(KINDS)),
    status: fc.constantFrom("open", "closed_for_now", "closed_for_good"),
    stayMinutes: fc.option(fc.integer({ min: 5, max: 480 })),
  });
  fc.assert(
    fc.property(fc.array(anyStop, { minLength: 2, maxLength: 12 }), (stops) => {
      const route = routeOf(...stops);
      const timetable = timetableFrom(route, "20:00", "2027-03-27");
      assert.ok(
        timetable.at(-1).leavesAt - timetable[0].arrivesAt ===
          routeTotals(route).durationSeconds * 1000,
      );
    }),
    { seed: 6 },
  );
});
