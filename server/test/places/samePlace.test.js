import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, beforeEach, test } from "node:test";
import { startTestServer } from "../../../test/support/server.js";
import { metersNorth } from "../../../test/support/venues.js";
import { recordManyFacts } from "../../src/venues/facts.js";

const server = await startTestServer();
after(server.close);
beforeEach(() => server.db.run("delete from venues"));

const place = (name, meters, address) => ({
  name,
  address,
  ...metersNorth(meters),
});

const record = (source, ...places) =>
  recordManyFacts(
    server.context,
    source,
    places.map((facts) => ({ sourceId: randomUUID(), facts })),
  );

const PAIRS = [
  [
    true,
    place("Mira", 0, "Markt 4"),
    place("Mira Meze House", 30, "4 Markt, Aachen"),
  ],
  [true, place("Mira", 0), place("Mira Meze House", 5)],
  [true, place("Café Süß", 0), place("Cafe Suess", 40)],
  [true, place("Lina’s", 0), place("Restaurant Linas", 40)],
  [true, place("Salt & Vine", 0), place("The Salt and Vine", 40)],
  [true, place("海鮮", 0), place("海鮮", 20)],
  [false, place("Mira", 0), place("Mira", 900)],
  [false, place("Mira", 0, "Markt 4"), place("Mira Express", 10, "Markt 6")],
  [false, place("Café Roma", 0), place("Pizzeria Roma", 40)],
  [false, place("Kiosk 1", 0), place("Kiosk 2", 5)],
  [false, place("Bar", 0), place("Bar Centrale", 5)],
  [false, place("Bao House", 0, "Markt 4"), place("Tea House", 0, "Markt 4")],
];

for (const [isOne, one, other] of PAIRS) {
  for (const [first, second] of [
    ["import", "provider"],
    ["provider", "import"],
  ]) {
    test(`"${one.name}" (${first}) and "${other.name}" are ${isOne ? "one venue" : "two"}`, async () => {
      const [[firstId], [secondId]] = [
        await record(first, one),
        await record(second, other),
      ];
      assert.equal(firstId === secondId, isOne);
    });
  }
}

test("neighbouring branches of a chain each find their own", async () => {
  const [south, north] = await record(
    "import",
    place("Beanery", 0),
    place("Beanery", 70),
  );
  assert.deepEqual(
    await record("provider", place("Beanery", 60), place("Beanery", 10)),
    [north, south],
  );
});

test("a place half-way between two branches joins neither", async () => {
  const branches = await record(
    "import",
    place("Beanery", 0),
    place("Beanery", 70),
  );
  const [between] = await record("provider", place("Beanery", 30));
  assert.ok(!branches.includes(between));
});
