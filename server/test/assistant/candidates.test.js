import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { weeklyHours } from "@morselway/rules/venues/hours";
import { fixedModel } from "../../../dev/assistant/fixedModel.js";
import { startTestServer } from "../../../test/support/server.js";
import { addVenue, CENTRE, metersNorth } from "../../../test/support/venues.js";

const FAR = {
  veganSushi: {
    name: "Midori",
    cuisine: ["sushi"],
    tags: ["vegan"],
    priceLevel: 3,
  },
  dearSushi: { name: "Omakase", cuisine: ["sushi"], priceLevel: 4 },
  cheapSushi: { name: "Roll Up", cuisine: ["sushi"], priceLevel: 1 },
  unlabelled: { name: "Ramen-Ya" },
  terrace: {
    name: "Belvedere",
    tags: ["view"],
    atmosphere: ["outdoor_seating"],
  },
  allHours: {
    name: "Owl",
    openingHours: weeklyHours([{ day: 0, from: 0, to: 7 * 1440 }]),
  },
  thai: { name: "Lina’s Kitchen", cuisine: ["thai"] },
  acclaimed: { name: "Aurum", externalRating: 4.9, externalRatingCount: 800 },
};

let server;
let offered;
before(async () => {
  const suggest = (brief) => {
    offered = brief.candidates.map(({ id }) => id);
    return fixedModel.suggest(brief);
  };
  server = await startTestServer({ services: { model: { suggest } } });
  for (let index = 0; index < 199; index += 1) {
    await addVenue(server, {
      id: `pizza${index}`,
      name: `Forno ${index}`,
      cuisine: ["pizza"],
      priceLevel: 1,
      tags: index % 2 ? ["vegan"] : [],
      ...metersNorth(index * 5),
    });
  }
  for (const [index, [id, facts]] of Object.entries(FAR).entries()) {
    await addVenue(server, { id, ...facts, ...metersNorth(1200 + index) });
  }
  await addVenue(server, {
    id: "outOfRange",
    ...FAR.veganSushi,
    ...metersNorth(2500),
  });
});
after(() => server.close());

const offeredFor = async (questions, diner) => {
  const client = diner ?? (await server.signIn());
  for (const text of [questions].flat()) {
    assert.equal(
      (await client.post("/assistant/questions", { text, ...CENTRE })).status,
      200,
    );
  }
  return offered;
};

const BEST_FIT = {
  "Vegan sushi": "veganSushi",
  "cheap sashimi, and cosy if possible": "cheapSushi",
  "ramen!": "unlabelled",
  "Somewhere outside with a view": "terrace",
  "What's open now?": "allHours",
  "is linas any good": "thai",
  "The best place around": "acclaimed",
};

for (const [question, id] of Object.entries(BEST_FIT)) {
  test(`"${question}" reaches past the 199 nearest venues`, async () => {
    const ids = await offeredFor(question);
    assert.deepEqual(
      [ids[0], ids.length, ids.includes("outOfRange")],
      [id, 30, false],
    );
  });
}

test("what the diner rules out is never offered, however much of it is near", async () => {
  const ids = await offeredFor("anything but pizza");
  assert.deepEqual(ids.sort(), Object.keys(FAR).sort());
});

test("a follow-up keeps the earlier wishes, until the chat is cleared or goes stale", async () => {
  const diner = await server.signIn();
  assert.deepEqual(
    await offeredFor(["Fancy some sushi?", "something cheaper"], diner),
    ["cheapSushi"],
  );

  await diner.delete("/assistant/messages");
  assert.equal((await offeredFor("something cheaper", diner))[0], "pizza0");

  await offeredFor("sushi", diner);
  server.clock.advance({ hours: 4 });
  assert.equal((await offeredFor("something cheaper", diner))[0], "pizza0");
});

test("asking for others leaves out what was suggested", async () => {
  assert.equal(
    (await offeredFor(["pizza", "anything else?", "any others?"]))[0],
    "pizza8",
  );
});

test("preferences steer an open question, and never overrule a plain one", async () => {
  const diner = await server.signIn();
  await diner.put("/preferences", { cuisines: ["thai"] });
  assert.equal((await offeredFor("Surprise me", diner))[0], "thai");
  await diner.put("/preferences", { tags: ["vegan"], cuisines: ["thai"] });
  assert.deepEqual((await offeredFor("pizza", diner)).slice(0, 2), [
    "pizza1",
    "pizza3",
  ]);
});
