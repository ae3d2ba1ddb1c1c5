import assert from "node:assert/strict";
import { test } from "node:test";
import { distanceMeters } from "@morselway/rules/geo";
import { CUISINES } from "@morselway/rules/venues/cuisines";
import fc from "fast-check";
import { roundPosition } from "../../src/assistant/brief.js";
import { DISHES, withNarrower } from "../../src/assistant/wishes/dishes.js";
import { followUp } from "../../src/assistant/wishes/followUp.js";
import { readQuestion } from "../../src/assistant/wishes/readQuestion.js";

const asked = ({ dishes, names, cues, shown, isFollowUp, ...groups }) =>
  Object.fromEntries(
    Object.entries(groups).filter(([, ids]) => ids.length > 0),
  );

const wishesAfter = (...questions) =>
  asked(
    questions.reduce(
      (wishes, text) =>
        followUp(readQuestion(text), wishes && { wishes, venues: [] }),
      null,
    ),
  );

const CONVERSATIONS = [
  [["DÖNER or crêpes"], { cuisines: ["kebab", "crepes"] }],
  [
    ["a romantik itallian resturant"],
    { atmosphere: ["romantic"], cuisines: ["italian"], kinds: ["restaurant"] },
  ],
  [
    ["dog-friendly beer garden"],
    { setting: ["pet_friendly"], kinds: ["biergarten"] },
  ],
  [["I fancy a curry"], { cuisines: ["indian"] }],
  [["I don’t eat meat"], { diet: ["vegetarian"] }],
  [
    ["not too expensive, not too loud"],
    { budget: [1, 2], atmosphere: ["quiet"] },
  ],
  [
    ["no pizza or burgers but maybe thai"],
    { avoid: ["pizza", "burgers"], cuisines: ["thai"] },
  ],
  [["I don't know maybe sushi"], { cuisines: ["sushi"] }],
  [["something green and quite near"], {}],
  [
    ["vegan sushi", "something cheaper"],
    { diet: ["vegan"], cuisines: ["sushi"], budget: [1, 2] },
  ],
  [["sushi", "cheaper", "even cheaper"], { cuisines: ["sushi"], budget: [1] }],
  [
    ["cheap vegan sushi", "what about tacos?"],
    { diet: ["vegan"], cuisines: ["mexican"], budget: [1, 2] },
  ],
  [
    ["cheap vegan sushi", "A cocktail bar"],
    { diet: ["vegan"], kinds: ["bar"] },
  ],
  [
    ["vegan sushi", "it doesn't have to be vegan"],
    { cuisines: ["sushi"], avoid: ["vegan"] },
  ],
  [["vegan sushi", "forget that, surprise me"], {}],
];

for (const [questions, wishes] of CONVERSATIONS) {
  test(`reads "${questions.join('", then "')}"`, () =>
    assert.deepEqual(wishesAfter(...questions), wishes));
}

test("every dish and family leads to a cuisine that venues can have", () => {
  const ids = withNarrower([...Object.keys(DISHES), ...Object.keys(CUISINES)]);
  assert.deepEqual(
    ids.filter((id) => !CUISINES[id]),
    [],
  );
});

test("a wish is found whatever comes before it", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary", maxLength: 200 }), (noise) =>
      readQuestion(`${noise}\nSushi`).cuisines.includes("sushi"),
    ),
    { seed: 1 },
  );
});

test("a rounded position is within 120 m, and shared with its neighbours, anywhere on earth", () => {
  const degrees = (limit) =>
    fc
      .integer({ min: -limit * 1e6, max: limit * 1e6 })
      .map((micro) => micro / 1e6);
  fc.assert(
    fc.property(fc.record({ lat: degrees(90), lng: degrees(180) }), (exact) => {
      const rounded = roundPosition(exact);
      const neighbour = { lat: rounded.lat + 0.0004, lng: rounded.lng };
      return (
        distanceMeters(exact, rounded) < 120 &&
        distanceMeters(roundPosition(neighbour), rounded) < 1
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});
