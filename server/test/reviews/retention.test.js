import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { startReviewServer } from "../../../test/support/reviews.js";

let server;
before(async () => (server = await startReviewServer()));
after(() => server.close());

const tidyUpAfter = (days) => {
  server.clock.advance({ days });
  return server.runScheduled("forgetOldReceipts");
};

const isKept = async ({ receiptId }) =>
  Boolean(
    await server.db.row("select from receipts where id = $1", [receiptId]),
  );

const rowsAbout = async (venue, table) =>
  (await server.db.rows(`select from ${table} where venue_id = $1`, [venue.id]))
    .length;

test("a receipt is deleted 90 days after its decision, and the review stays", async () => {
  const venue = await server.addVenue();
  const verified = await server.review(venue);
  const held = await server.review(venue, { bill: ["Smudged"] });

  await tidyUpAfter(89);
  assert.equal(await isKept(verified), true);
  await tidyUpAfter(2);
  assert.deepEqual([await isKept(verified), await isKept(held)], [false, true]);

  await server.decide(held, { action: "reject", reason: "Too blurred." });
  await tidyUpAfter(89);
  assert.equal(await isKept(held), true);
  await tidyUpAfter(2);
  assert.equal(await isKept(held), false);
  assert.equal(await rowsAbout(venue, "reviews"), 2);
});

test("a fingerprint and a wait are kept only while they can matter", async () => {
  server.clock.set("2028-06-01T10:00Z");
  const venue = await server.addVenue();
  await server.review(venue, { bill: server.billFrom(venue, { daysOld: 0 }) });

  await tidyUpAfter(30);
  assert.equal(await rowsAbout(venue, "used_receipts"), 1);
  await tidyUpAfter(2);
  assert.deepEqual(
    [
      await rowsAbout(venue, "used_receipts"),
      await rowsAbout(venue, "review_waits"),
    ],
    [0, 0],
  );
});

test("a copy that waited for weeks to be read is still recognised", async () => {
  const [diner, venue] = [await server.signIn(), await server.addVenue()];
  const bill = server.billFrom(venue);
  await server.review(venue, { bill });
  const { body } = await server.send(diner, venue, { bill });

  await tidyUpAfter(40);
  const { holds } = await server.outcomeOf(
    await server.clientFor(diner.user),
    body,
  );
  assert.deepEqual(holds, ["already_used"]);
});

test("deleting an account deletes its reviews and receipts", async () => {
  const [author, venue] = [await server.signIn(), await server.addVenue()];
  const review = await server.review(venue, { author });
  await author.delete("/me");

  assert.equal(await isKept(review), false);
  assert.deepEqual(
    [await rowsAbout(venue, "reviews"), await rowsAbout(venue, "review_waits")],
    [0, 0],
  );
});
