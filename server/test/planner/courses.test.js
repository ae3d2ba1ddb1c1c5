import assert from "node:assert/strict";
import { test } from "node:test";
import { OUTINGS, startTimesFor } from "@morselway/rules/planner/outings";
import { USUAL_START_TIMES } from "@morselway/rules/routes/themes";
import { layOutCourses } from "../../src/planner/courses.js";

const everyLayout = (theme) => {
  const { from, to } = OUTINGS[theme];
  return Array.from(
    { length: (to - from) * 60 + 1 },
    (_, minute) => from * 60 + minute,
  ).map((start) => [start, layOutCourses(theme, start)]);
};

for (const theme of Object.keys(OUTINGS)) {
  test(`${theme} starts on time and runs without gaps, each course at its hour`, () => {
    assert.ok(startTimesFor(theme).includes(USUAL_START_TIMES[theme]));
    for (const [start, courses] of everyLayout(theme)) {
      assert.ok(courses.length >= 2);
      courses.reduce((clock, { label, minutes, stayMinutes, from, to }) => {
        assert.equal(minutes, clock);
        assert.ok(
          from <= minutes && minutes <= to && stayMinutes <= 120,
          `${label} from ${start}`,
        );
        return clock + stayMinutes;
      }, start);
    }
  });
}

test("day to night always reaches dinner and drinks", () => {
  for (const [, courses] of everyLayout("day_to_night")) {
    assert.deepEqual(
      courses.slice(-2).map(({ label }) => label),
      ["Dinner", "Drinks"],
    );
  }
});
