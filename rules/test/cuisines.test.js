import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { CUISINES, tidyCuisines } from "../src/venues/cuisines.js";
import { CUISINE_WORDS } from "../src/venues/cuisineWords.js";

test("separators, capitals, variants and slips give one vocabulary", () => {
  assert.deepEqual(tidyCuisines("Crepes; pizza"), ["crepes", "pizza"]);
  assert.deepEqual(tidyCuisines("steak, Steak_House ;steakhouse"), ["steak"]);
  assert.deepEqual(tidyCuisines("mexican_restaurant"), ["mexican"]);
  assert.deepEqual(tidyCuisines("italian_piza"), ["italian", "pizza"]);
  assert.deepEqual(tidyCuisines("fish_and_chips"), ["fish_and_chips"]);
});

test("diets and unknown words are no cuisine", () => {
  assert.deepEqual(tidyCuisines("vegan;;restaurant;constructor; "), []);
});

test("every id, label and variant leads to its own cuisine", () => {
  for (const [id, [label, variants]] of Object.entries(CUISINE_WORDS))
    for (const word of [id, label, ...(variants?.split(" ") ?? [])])
      assert.deepEqual(tidyCuisines(word), [id], word);
});

test("any text gives known cuisines, which tidy to themselves", () => {
  const word = fc.oneof(
    fc.string(),
    fc.constantFrom(...Object.values(CUISINES)),
  );
  fc.assert(
    fc.property(fc.array(word), (words) => {
      const ids = tidyCuisines(words.join(";"));
      assert.ok(ids.every((id) => Object.hasOwn(CUISINES, id)));
      assert.deepEqual(tidyCuisines(ids.join()), ids);
    }),
    { seed: 1 },
  );
});
