import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { startReviewServer } from "../../../test/support/reviews.js";

let server;
before(async () => (server = await startReviewServer()));
after(() => server.close());

test("a receipt passes on day 30, and waits for a moderator on day 31 or from tomorrow", async () => {
  const venue = await server.addVenue();
  const aged = (daysOld) =>
    server.review(venue, { bill: server.billFrom(venue, { daysOld }) });

  assert.equal((await aged(0)).status, "verified");
  assert.equal((await aged(30)).status, "verified");
  for (const [daysOld, hold] of [
    [31, "too_old"],
    [-1, "future_date"],
  ]) {
    const { status, withModerators, holds } = await aged(daysOld);
    assert.deepEqual(
      [status, withModerators, holds],
      ["pending", true, [hold]],
    );
  }
  assert.equal((await server.ratingOf(venue)).verifiedCount, 2);
});

test("days are the venue's, and count from the submission however late the job runs", async () => {
  server.clock.set("2027-03-01T13:00Z");
  const diner = await server.signIn();
  const venue = await server.addVenue({
    lat: -36.85,
    lng: 174.76,
    country: "NZ",
  });
  const { body } = await server.send(diner, venue, {
    bill: server.billFrom(venue, { date: "2027-03-02" }),
  });

  server.clock.advance({ days: 45 });
  const review = await server.outcomeOf(
    await server.clientFor(diner.user),
    body,
  );
  assert.deepEqual(
    [review.status, review.receiptDate],
    ["verified", "2027-03-02"],
  );
});

test("03/04/2027 is a week old in Paris and 37 days old in Boston", async () => {
  server.clock.set("2027-04-10T15:00Z");
  const statusAt = async (place) => {
    const venue = await server.addVenue(place);
    const bill = server.billFrom(venue, { date: "03/04/2027" });
    return (await server.review(venue, { bill })).status;
  };

  assert.equal(
    await statusAt({ lat: 48.85, lng: 2.35, country: "FR" }),
    "verified",
  );
  assert.equal(
    await statusAt({ lat: 42.36, lng: -71.06, country: "US" }),
    "pending",
  );
});

test("another place's receipt is held, even when it prints the venue's name as a word", async () => {
  const bill = [
    ...server.billFrom(await server.addVenue()),
    "Cappuccino 3.20",
    "Bar 10.00",
  ];
  for (const name of ["Total", "Cappuccino", "Bar"]) {
    const review = await server.review(await server.addVenue({ name }), {
      bill,
    });
    assert.equal(review.withModerators, true, name);
  }
});

test("a chain's receipt counts only at the branch whose street it prints", async () => {
  const branchAt = (address) =>
    server.addVenue({ name: "Forno Bianco", lng: 6, address });
  const [harbour, station] = [
    await branchAt("14 Ropewalk Lane"),
    await branchAt("3 Signalman Road"),
  ];
  const bill = server.billFrom(harbour);

  assert.deepEqual((await server.review(station, { bill })).holds, [
    "other_branch",
  ]);
  assert.equal((await server.review(harbour, { bill })).status, "verified");
});

test("a company's tax number doesn't carry a receipt over to its other venue", async () => {
  const company = { lng: 5, taxNumber: "DE123456788" };
  const grill = await server.addVenue({
    ...company,
    name: "Ember Grill",
    address: "9 Cooper Street",
  });
  const cafe = await server.addVenue({ ...company, name: "Morning Star" });
  const bill = [...server.billFrom(grill), "USt-IdNr. DE123456788"];

  assert.deepEqual((await server.review(cafe, { bill })).holds, [
    "other_branch",
  ]);
  assert.equal((await server.review(grill, { bill })).status, "verified");
});

test("the sweep picks up a receipt whose worker was killed", async () => {
  const diner = await server.signIn();
  const { body } = await server.send(diner, await server.addVenue());
  await server.db.run(
    "update graphile_worker._private_jobs set locked_at = now(), locked_by = 'killed'",
  );
  await server.runScheduled("sweepUnreadReceipts");
  assert.equal((await server.outcomeOf(diner, body)).status, "pending");

  server.clock.advance({ minutes: 4 });
  await server.runScheduled("sweepUnreadReceipts");
  assert.equal((await server.outcomeOf(diner, body)).status, "verified");
});

test("a receipt that keeps failing goes to the moderators, who can verify it", async (t) => {
  const read = t.mock.method(server.receiptReader, "read", () =>
    Promise.reject(new Error("Out of memory")),
  );
  t.mock.method(server.context.log, "error", () => {});
  const diner = await server.signIn();
  let review = await server.review(await server.addVenue(), { author: diner });
  assert.equal(review.withModerators, false);

  for (let sweeps = 0; sweeps < 3; sweeps += 1) {
    server.clock.advance({ minutes: 4 });
    await server.runScheduled("sweepUnreadReceipts");
    review = await server.outcomeOf(diner, review);
  }
  assert.deepEqual(
    [review.holds, read.mock.callCount()],
    [["reading_failed"], 3],
  );
  assert.equal(
    (await server.decide(review, { action: "verify" })).body.review.status,
    "verified",
  );
});

test("a review deleted while its receipt is being read leaves nothing behind", async (t) => {
  const [diner, venue] = [await server.signIn(), await server.addVenue()];
  const { body } = await server.send(diner, venue);
  t.mock.method(server.receiptReader, "read", async () => {
    await diner.delete(`/reviews/${body.id}`);
    return { lines: server.billFrom(venue) };
  });
  await server.drainJobs();

  assert.equal((await server.ratingOf(venue)).verifiedCount, 0);
  assert.deepEqual(
    await server.db.rows("select from used_receipts where venue_id = $1", [
      venue.id,
    ]),
    [],
  );
});
