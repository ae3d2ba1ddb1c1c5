import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { after, test } from "node:test";
import { describeOpenState } from "@morselway/rules/venues/hoursText";
import fc from "fast-check";
import { startTestServer } from "../../../test/support/server.js";
import { SetupError } from "../../src/errors.js";
import { correctVenue } from "../../src/venues/corrections.js";
import { findNearby } from "../../src/venues/nearby.js";
import { readVenue } from "../../src/venues/read.js";
import { bounds, cafe, importExtract, node, osm, way } from "./extracts.js";

const server = await startTestServer();
const { context, db } = server;
after(server.close);

const listedAt = async (lat, lng) =>
  (await findNearby(context, { lat, lng, radiusKm: 10 })).venues.map(
    ({ id, name }) => `${id} ${name}`,
  );

const snapshot = () =>
  Promise.all(
    ["venues", "venue_facts", "cities", "districts"].map((table) =>
      db.rows(`select * from ${table} order by 1, 2`),
    ),
  );

test("importing again updates in place, and closes only what has gone from the area", async () => {
  const first = osm(
    node(1, 48.101, 11.5, cafe("Old name")),
    node(2, 48.102, 11.5, cafe("Disused")),
    node(3, 48.103, 11.5, cafe("Deleted")),
    node(4, 48.104, 11.5, cafe("Redrawn")),
    node(5, 48.105, 11.5, cafe("Misspelt")),
    node(6, 48.15, 11.5, cafe("Outside")),
  );
  await importExtract(server, first, { name: "München" });
  await correctVenue(context, "osm_n5", { name: "Corrected" });

  const second = osm(
    bounds(48.1, 11.4, 48.11, 11.6),
    node(1, 48.101, 11.5, cafe("New name")),
    node(2, 48.102, 11.5, {
      "disused:amenity": "cafe",
      name: "Disused",
      opening_hours: "24/7",
    }),
    node(5, 48.105, 11.5, cafe("Misspelt")),
    node(7, 48.1041, 11.5),
    way(1, [7], cafe("Redrawn")),
  );
  const printed = await importExtract(server, second, { name: "munchen" });
  assert.match(printed, /3 venues \(0 new, 3 updated\), 2 marked closed/);
  assert.deepEqual(await listedAt(48.1, 11.5), [
    "osm_n1 New name",
    "osm_n4 Redrawn",
    "osm_n5 Corrected",
    "osm_n6 Outside",
  ]);
  assert.equal(
    describeOpenState(await readVenue(context, "osm_n2"), context.now()).label,
    "Closed",
  );

  await importExtract(server, first, { name: "München" });
  assert.equal((await listedAt(48.1, 11.5)).length, 6);
});

test("the longest name, with hours that differ every day, is imported", async () => {
  const name = String.fromCodePoint(
    ...fc.sample(fc.integer({ min: 0x4e00, max: 0x9fff }), {
      seed: 1,
      numRuns: 255,
    }),
  );
  const tags = { opening_hours: "sunrise-11:00,12:00-13:00,14:00-sunset" };
  await importExtract(server, osm(node(31, 51.05, 13.74, cafe(name, tags))), {
    name: "Dresden",
  });
  const venue = await readVenue(context, "osm_n31");
  assert.equal(venue.name, name);
  assert.equal(venue.openingHours.week[0].length, 3);
});

test("a wrong file changes nothing, and says why", async () => {
  await importExtract(server, osm(node(11, 53.55, 10, cafe("Anker"))), {
    name: "Hamburg",
  });
  const before = await snapshot();
  const finnish = [21, 22, 23].map((id) =>
    node(id, 60.17, 24.94, cafe("Kahvila", { "addr:country": "FI" })),
  );
  const refusals = [
    ["", {}, /cut off, damaged or not/],
    ["<html><body>Not found</body></html>", {}, /starts with <html>/],
    [
      "<html><body>Not found</body></html>",
      { ending: ".osm.pbf" },
      /no PBF header/,
    ],
    ["name,lat", { ending: ".csv" }, /ending in \.osm\.pbf or \.osm/],
    ["", { file: "nowhere.osm.pbf" }, /no such file/],
    [osm(node(11, 53.55, 10)), {}, /no named places/],
    [
      osm(node(11, "53,55", 10, cafe("Anker"))),
      {},
      /3:\d+: lat can't be "53,55"/,
    ],
    [osm(...finnish), {}, /in FI, not DE/],
    [osm(node(12, 52.52, 13.4, cafe("Spree"))), {}, /km from the Hamburg/],
  ];
  for (const [content, options, reason] of refusals)
    await assert.rejects(
      importExtract(server, content, { name: "Hamburg", ...options }),
      reason,
    );
  assert.deepEqual(await snapshot(), before);
});

for (const ending of [".osm", ".osm.pbf"]) {
  test(`an ${ending} file imports whole, and changes nothing when cut anywhere`, async () => {
    const bytes = await readFile(new URL(`harbour${ending}`, import.meta.url));
    const city = { name: "Kiel", ending };
    await importExtract(server, bytes, city);
    assert.deepEqual(await listedAt(54.32, 10.13), [
      "osm_n101 Café Möwe",
      "osm_w101 Kombüse",
      "osm_w102 Räucherei",
      "osm_w103 Zum Anker",
    ]);

    const before = await snapshot();
    // Each block starts six bytes before its type.
    const betweenBlocks = Math.max(bytes.lastIndexOf("OSMData") - 6, 0);
    await fc.assert(
      fc.asyncProperty(fc.nat(bytes.length - 2), (length) =>
        assert.rejects(
          importExtract(server, bytes.subarray(0, length), city),
          SetupError,
        ),
      ),
      { seed: 1, numRuns: 50, examples: [[betweenBlocks]] },
    );
    assert.deepEqual(await snapshot(), before);
  });
}
