import assert from "node:assert/strict";
import { test } from "node:test";
import { describeWeek } from "@morselway/rules/venues/hoursText";
import { venue } from "@morselway/rules/venues/schemas";
import fc from "fast-check";
import { withHours } from "../../src/cities/osmHours.js";

// Neither the venues' zone nor one whose clocks change with theirs.
process.env.TZ = "America/Los_Angeles";

const BERLIN = {
  lat: 52.52,
  lng: 13.4,
  country: "DE",
  timeZone: "Europe/Berlin",
};
const MONDAY = new Date("2027-03-08T12:00Z");

const hoursOf = (hoursText, place) =>
  withHours({ ...BERLIN, ...place, hoursText }, MONDAY).openingHours;

const weekOf = (...given) =>
  describeWeek(
    { openingHours: hoursOf(...given), utcOffsets: [{ from: 0, minutes: 0 }] },
    MONDAY,
  ).map(({ times }) => times.join(", "));

test("a week reads as it was written, in any server's zone", () => {
  assert.deepEqual(
    weekOf(
      "Mo 12:00-14:30,18:00-22:00; Tu 19:00+; Th 18:00-23:00+; Sa 22:00-02:30",
    ),
    [
      "12:00–14:30, 18:00–22:00",
      "From 19:00",
      "Closed",
      "18:00–23:00 or later",
      "Closed",
      "22:00–02:30",
      "Closed",
    ],
  );
  assert.deepEqual(weekOf("24/7"), Array(7).fill("Open 24 hours"));
  assert.equal(MONDAY.getHours(), 4);
});

test("holidays and dated closures are exceptions, and a clock change is none", () => {
  assert.deepEqual(
    hoursOf("Mo-Fr 09:00-17:00; Sa 20:00-02:30; PH off; Apr 06 off").exceptions,
    {
      "2027-03-26": [],
      "2027-03-29": [],
      "2027-04-06": [],
      "2027-05-01": [],
      "2027-05-06": [],
      "2027-05-17": [],
    },
  );
});

test("holidays that have no calendar don't cost a venue its week", () => {
  const kathmandu = {
    lat: 27.7,
    lng: 85.3,
    country: "NP",
    timeZone: "Asia/Kathmandu",
  };
  for (const text of [
    "Mo 09:00-18:00; PH off",
    "PH,Mo 09:00-18:00",
    "Mo,PH 09:00-18:00; SH off",
  ])
    assert.deepEqual(
      weekOf(text, kathmandu).slice(0, 2),
      ["09:00–18:00", "Closed"],
      text,
    );
});

test("sunset is the venue's own", () => {
  assert.match(weekOf("10:00-sunset")[0], /^10:00–(17:5|18:0)\d$/);
});

test("any text gives well-formed hours or none", () => {
  const piece = fc.constantFrom(
    "Mo-Fr",
    "Su",
    "PH",
    "Dec 24",
    "Apr-Oct",
    "week 1-53/2",
    "10:00-14:00",
    "22:00-03:00",
    "18:00+",
    "off",
    "unknown",
    '"ask"',
    ";",
    ",",
    "||",
    "?",
  );
  fc.assert(
    fc.property(fc.array(piece, { minLength: 1, maxLength: 6 }), (pieces) => {
      const hours = venue.shape.openingHours.parse(hoursOf(pieces.join(" ")));
      for (const day of hours
        ? [...hours.week, ...Object.values(hours.exceptions)]
        : []) {
        const edges = [0, ...day.flatMap(({ from, to }) => [from, to]), 1440];
        assert.deepEqual(
          edges,
          edges.toSorted((a, b) => a - b),
        );
      }
    }),
    { seed: 1, numRuns: 150 },
  );
});
