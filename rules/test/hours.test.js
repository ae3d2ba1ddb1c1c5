import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { toInstant, wallClock } from "../src/venues/clock.js";
import {
  openStateAt,
  openStateDuring,
  weeklyHours,
} from "../src/venues/hours.js";
import { describeOpenState, describeWeek } from "../src/venues/hoursText.js";

const BERLIN = [
  { from: 0, minutes: 60 },
  { from: Date.parse("2027-03-28T01:00Z"), minutes: 120 },
  { from: Date.parse("2027-10-31T01:00Z"), minutes: 60 },
];
const [MONDAY, FRIDAY, SATURDAY, SUNDAY] = [0, 4, 5, 6];

const period = (day, from, to) => ({ day, from: from * 60, to: to * 60 });

const venueWith = (...periods) => ({
  status: "open",
  utcOffsets: BERLIN,
  openingHours: weeklyHours(periods),
});

// 8 January 2027 is a Friday.
const january = (day, time) => `2027-01-${day}T${time}+01:00`;

const say = (venue, instant) => {
  const { label, detail } = describeOpenState(venue, instant);
  return detail ? `${label}, ${detail}` : label;
};

const fridayNights = venueWith(period(FRIDAY, 19, 26));

test("the small hours belong to the evening before", () => {
  assert.equal(
    say(fridayNights, january("09", "01:15")),
    "Open now, until 02:00",
  );
  assert.equal(
    say(fridayNights, january("09", "02:00")),
    "Closed now, opens Fri 19:00",
  );
  assert.equal(
    say(fridayNights, january("08", "01:15")),
    "Closed now, opens 19:00",
  );
  assert.equal(
    say(fridayNights, january("07", "23:00")),
    "Closed now, opens tomorrow 19:00",
  );
  const [friday, saturday] = describeWeek(fridayNights, january("08", "12:00"));
  assert.deepEqual(
    [friday.weekday, friday.times, saturday.times],
    ["Friday", ["19:00–02:00"], ["Closed"]],
  );
});

test("closing time follows the clocks when they change", () => {
  const bar = venueWith(period(SATURDAY, 22, 28));
  assert.equal(openStateAt(bar, "2027-03-28T02:30Z").state, "closed");
  assert.deepEqual(
    openStateAt(bar, "2027-03-27T23:00Z").changesAt,
    new Date("2027-03-28T02:00Z"),
  );
  assert.deepEqual(
    openStateAt(bar, "2027-10-30T23:00Z").changesAt,
    new Date("2027-10-31T03:00Z"),
  );
});

test("unknown hours, closures and round-the-clock places say so", () => {
  const evening = january("08", "20:00");
  assert.equal(
    say({ ...fridayNights, openingHours: null }, evening),
    "Hours unknown",
  );
  assert.equal(
    say({ ...fridayNights, status: "closed_for_now" }, evening),
    "Closed for now",
  );
  assert.equal(
    say({ ...fridayNights, status: "closed_for_good" }, evening),
    "Closed",
  );
  assert.equal(
    say(venueWith(period(SUNDAY, 0, 168)), evening),
    "Open now, 24 hours",
  );
});

test("a dated exception replaces its weekday", () => {
  const cafe = venueWith(period(MONDAY, 9, 18));
  cafe.openingHours.exceptions["2027-01-11"] = [];
  assert.equal(
    say(cafe, january("11", "10:00")),
    "Closed now, opens next Mon 09:00",
  );
  assert.equal(describeWeek(cafe, january("11", "10:00"))[0].isException, true);
});

test("an open end is neither open nor closed", () => {
  const pub = venueWith(period(FRIDAY, 18, 24));
  pub.openingHours.week[SATURDAY] = [
    { from: 0, to: 480, doubt: "open_end" },
    { from: 960, to: 1440, doubt: "open_end" },
  ];
  assert.equal(
    say(pub, january("08", "20:00")),
    "Open now, until 00:00 or later",
  );
  assert.equal(
    say(pub, january("09", "17:00")),
    "May be open, no set closing time",
  );
  const [friday, saturday] = describeWeek(pub, january("08", "12:00"));
  assert.deepEqual(
    [friday.times, saturday.times],
    [["18:00–00:00 or later"], ["From 16:00"]],
  );

  const from = january("08", "23:00");
  assert.equal(openStateDuring(pub, from, january("09", "00:00")), "open");
  assert.equal(openStateDuring(pub, from, january("09", "01:00")), "unknown");
  assert.equal(openStateDuring(pub, from, january("09", "09:00")), "closed");
});

const WEEK_MINUTES = 7 * 1440;
const anyPeriods = fc.array(
  fc
    .tuple(fc.nat(6), fc.nat(1439), fc.integer({ min: 1, max: 3000 }))
    .map(([day, from, length]) => ({ day, from, to: from + length })),
  { maxLength: 6 },
);
const nearAClockChange = fc
  .tuple(
    fc.constantFrom(BERLIN[1].from, BERLIN[2].from),
    fc.integer({ min: -200, max: 200 }),
  )
  .map(([change, minutes]) => change + minutes * 60_000);

test("a venue is open exactly when one of its periods holds the minute", () => {
  fc.assert(
    fc.property(anyPeriods, fc.nat(WEEK_MINUTES - 1), (periods, minute) => {
      const isOpen = periods.some(
        ({ day, from, to }) =>
          (minute - day * 1440 - from + WEEK_MINUTES) % WEEK_MINUTES <
          to - from,
      );
      const instant = Date.parse(january("04", "00:00")) + minute * 60_000;
      assert.equal(
        openStateAt(venueWith(...periods), instant).state,
        isOpen ? "open" : "closed",
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("around a clock change, wall time leads back to its instant and changes lie ahead", () => {
  fc.assert(
    fc.property(
      nearAClockChange,
      fc.integer({ min: 1500, max: 1700 }),
      (ms, to) => {
        const bar = venueWith({ day: SATURDAY, from: 1200, to });
        assert.equal(toInstant(bar, wallClock(bar, ms), ms - 1).getTime(), ms);
        assert.ok(openStateAt(bar, ms).changesAt > ms);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
