import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { readPosition } from "../src/venues/draft.js";
import { weeklyHours } from "../src/venues/hours.js";
import { readDay, readWeek, writeWeek } from "../src/venues/typedHours.js";

test("a day's hours are read as people type them", () => {
  for (const text of [
    "09:00-17:30",
    "9 – 17.30",
    "0900-1730",
    "9h-17h30",
    "9am to 5:30 PM",
  ])
    assert.deepEqual(readDay(text), [{ from: 540, to: 1050 }], text);
  assert.deepEqual(readDay("12-15 and 18-2,"), [
    { from: 720, to: 900 },
    { from: 1080, to: 1560 },
  ]);
  assert.deepEqual(readDay("24 hours"), [{ from: 0, to: 1440 }]);
  assert.deepEqual(readDay(" Closed "), []);
});

test("hours that are impossible or could mean two things are not guessed at", () => {
  for (const text of [
    "9-5",
    "6-11pm",
    "9:00",
    "25:00-26:00",
    "9:75-18",
    "13pm-15pm",
    "evenings",
  ])
    assert.equal(readDay(text), null, text);
});

test("any week survives being written out and read back", () => {
  const period = fc
    .tuple(fc.nat(6), fc.nat(47), fc.integer({ min: 1, max: 60 }))
    .map(([day, start, length]) => ({
      day,
      from: start * 30,
      to: (start + length) * 30,
    }));
  fc.assert(
    fc.property(fc.option(fc.array(period).map(weeklyHours)), (hours) =>
      assert.deepEqual(readWeek(writeWeek(hours)), hours),
    ),
    { seed: 1, numRuns: 500 },
  );
});

test("a position is read as maps apps copy it", () => {
  for (const text of [
    "50.77,-6.08",
    "(50.77, −6.08)",
    "50,77 -6,08",
    "50,77° N, 6,08° W",
  ])
    assert.deepEqual(readPosition(text), { lat: 50.77, lng: -6.08 }, text);
  for (const text of ["", "50,77", "Markt 4"])
    assert.equal(readPosition(text), null);
});
