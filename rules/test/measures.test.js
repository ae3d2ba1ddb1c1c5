import assert from "node:assert/strict";
import { test } from "node:test";
import { formatDistance, formatDuration } from "../src/measures.js";

test("distances round before they choose their unit", () => {
  assert.deepEqual([0, 4, 684, 996, 2149, 1_250_400].map(formatDistance), [
    "0 m",
    "4 m",
    "680 m",
    "1 km",
    "2.1 km",
    "1,250 km",
  ]);
});

test("durations never read 60 minutes, nor zero for a short walk", () => {
  assert.deepEqual([0, 10, 540, 3590, 18_720].map(formatDuration), [
    "0 min",
    "1 min",
    "9 min",
    "1 h",
    "5 h 12 min",
  ]);
});
