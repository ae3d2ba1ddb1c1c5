import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
  sliceDegrees,
  sliceUnderPointer,
  spinFrom,
  WHEEL_SIZE,
} from "../src/wheel.js";

const draws =
  (...values) =>
  () =>
    values.shift();
const draw = fc.integer({ min: 0, max: 999_999 }).map((value) => value / 1e6);

test("a wheel of A to D, turned 1845° clockwise, has D under the pointer", () => {
  assert.equal("ABCD"[sliceUnderPointer(1845, 4)], "D");
});

for (let count = WHEEL_SIZE.min; count <= WHEEL_SIZE.max; count += 1) {
  test(`a wheel of ${count} rests well inside the slice that was drawn`, () => {
    fc.assert(
      fc.property(
        fc.double({ min: 0, max: 1e6, noNaN: true }),
        draw,
        draw,
        (from, first, second) => {
          const rest = spinFrom(from, count, draws(first, second));
          const nudge = sliceDegrees(count) / 10;
          for (const rotation of [rest - nudge, rest, rest + nudge]) {
            assert.equal(
              sliceUnderPointer(rotation, count),
              Math.floor(first * count),
            );
          }
          assert.ok(rest - from > 4 * 360);
        },
      ),
      { seed: count },
    );
  });

  test(`a wheel of ${count} gives every slice the same chance`, () => {
    const wins = Array(count).fill(0);
    let rotation = 0;
    for (let step = 0; step < count * 100; step += 1) {
      rotation = spinFrom(
        rotation,
        count,
        draws((step + 0.5) / (count * 100), 0.3),
      );
      wins[sliceUnderPointer(rotation, count)] += 1;
    }
    assert.deepEqual(wins, Array(count).fill(100));
  });
}
