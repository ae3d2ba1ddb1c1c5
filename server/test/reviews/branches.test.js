import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { startReviewServer } from "../../../test/support/reviews.js";

let server;
before(async () => (server = await startReviewServer()));
after(() => server.close());

for (const [name, branchName] of [
  ["Picnic", "Cafe Picnic"],
  ["La Torrefazione", "Torrefazione"],
  ["Yum Yum", "Yum Yum"],
  ["Forno Bianco", "Forno Bianco Harbour"],
])
  test(`${name}, whose address we lack, doesn't take the receipt of ${branchName} across town`, async () => {
    const venue = await server.addVenue({ name });
    const branch = await server.addVenue({
      name: branchName,
      address: "14 Ropewalk Lane",
      lng: venue.lng + 0.1,
    });
    const bill = server.billFrom({ ...branch, name });

    assert.deepEqual((await server.review(venue, { bill })).holds, [
      "other_branch",
    ]);
  });

test("a venue named after its market doesn't take a neighbour's receipt", async () => {
  const venue = await server.addVenue({ name: "Corn Exchange" });
  const stall = await server.addVenue({ name: "Ember Grill", lng: venue.lng });
  const bill = server.billFrom(stall).toSpliced(1, 0, "Corn Exchange");

  assert.deepEqual((await server.review(venue, { bill })).holds, [
    "other_branch",
  ]);
  assert.equal((await server.review(stall, { bill })).status, "verified");
  assert.equal((await server.review(venue)).status, "verified");
});
