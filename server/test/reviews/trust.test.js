import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { addMember, signInAsStaff } from "../../../test/support/perks.js";
import { startReviewServer } from "../../../test/support/reviews.js";

let server;
before(async () => (server = await startReviewServer()));
after(() => server.close());

const photographedAgain = (bill) =>
  bill.map((line) => line.replace("Soup ", "S0up").replace("no. ", "no."));

test("one receipt, photographed twice and sent by two accounts at once, verifies one review", async () => {
  const venue = await server.addVenue();
  const bill = server.billFrom(venue);
  for (const copy of [bill, photographedAgain(bill)]) {
    await server.send(await server.signIn(), venue, { bill: copy });
  }
  await Promise.all([server.drainJobs(), server.drainJobs()]);

  assert.equal((await server.ratingOf(venue)).verifiedCount, 1);
});

test("two receipts from one till on one day both pass", async () => {
  const venue = await server.addVenue();
  assert.equal((await server.review(venue)).status, "verified");
  assert.equal((await server.review(venue)).status, "verified");
});

test("a receipt that fits two venues counts at one", async () => {
  const first = await server.addVenue({
    name: "Golden Lantern",
    address: null,
  });
  const second = await server.addVenue({
    name: "Golden Lantern",
    address: null,
    lat: 52.52,
    lng: 13.4,
  });
  const bill = server.billFrom(first);

  assert.equal((await server.review(first, { bill })).status, "verified");
  assert.deepEqual((await server.review(second, { bill })).holds, [
    "already_used",
  ]);
});

test("a deleted review's receipt is refused from its author and held from anyone else", async () => {
  const [author, venue] = [await server.signIn(), await server.addVenue()];
  const bill = server.billFrom(venue);
  const { id } = await server.review(venue, { author, bill });
  await author.delete(`/reviews/${id}`);

  assert.equal(
    (await server.send(author, venue, { bill })).body.code,
    "reviewed_recently",
  );
  assert.equal((await author.delete("/me")).status, 204);
  assert.deepEqual((await server.review(venue, { bill })).holds, [
    "already_used",
  ]);
});

test("staff are held at their own venue only", async () => {
  const business = await addMember(server, { name: "Copper Kettle" });
  const author = await signInAsStaff(server, business);

  assert.deepEqual((await server.review(business.venue, { author })).holds, [
    "venue_staff",
  ]);
  assert.equal(
    (await server.review(await server.addVenue(), { author })).status,
    "verified",
  );
});

test("three friends are no burst, but a fourth new account is", async () => {
  const venue = await server.addVenue();
  const byNewAccount = async () =>
    server.review(venue, {
      author: await server.signIn({ createdAt: server.clock.now() }),
    });

  for (let friends = 0; friends < 3; friends += 1) {
    assert.equal((await byNewAccount()).status, "verified");
  }
  assert.deepEqual((await byNewAccount()).holds, ["new_account_burst"]);
  assert.equal((await server.review(venue)).status, "verified");

  server.clock.advance({ days: 2 });
  assert.equal((await byNewAccount()).status, "verified");
});
