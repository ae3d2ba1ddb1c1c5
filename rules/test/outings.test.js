import assert from "node:assert/strict";
import { test } from "node:test";
import { suggestStart } from "../src/planner/outings.js";

const suggestedAt = (hour) =>
  suggestStart("evening_out", { date: "2027-12-31", minutes: hour * 60 });

test("an outing is offered at its usual time, then as soon as can be, then tomorrow", () => {
  assert.deepEqual(suggestedAt(9), { date: "2027-12-31", time: "18:30" });
  assert.deepEqual(suggestedAt(20.25), { date: "2027-12-31", time: "20:30" });
  assert.deepEqual(suggestedAt(23), { date: "2028-01-01", time: "18:30" });
});
