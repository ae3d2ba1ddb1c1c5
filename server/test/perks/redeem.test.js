import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import {
  addMember,
  showCard,
  signInAsStaff,
} from "../../../test/support/perks.js";
import { startTestServer } from "../../../test/support/server.js";
import { changeBusiness } from "../../src/perks/businesses.js";

const server = await startTestServer();
after(server.close);
beforeEach(() => server.clock.set("2027-01-09T12:00Z"));

const openTill = async (facts) => {
  const business = await addMember(server, facts);
  const staff = await signInAsStaff(server, business);
  const diner = await server.signIn({ displayName: "Nora K." });
  const confirm = async (card) =>
    (await staff.post("/redemptions", card ?? (await showCard(diner)))).body;
  const preview = async (card) =>
    (await staff.post("/redemptions/preview", card)).body;
  const assertRefused = async (card, code) => {
    assert.equal((await preview(card)).code, code);
    assert.equal((await confirm(card)).code, code);
  };
  return { business, staff, diner, confirm, preview, assertRefused };
};

test("a scan shows the name and the perk, and only confirming spends the code", async () => {
  const { business, staff, diner, confirm, preview } = await openTill();
  const card = await showCard(diner);
  await preview(card);
  const { scanId, ...shown } = await preview(card);
  assert.deepEqual(shown, {
    displayName: "Nora K.",
    perkText: "10% off",
    usedToday: 0,
    perkLimitPerDay: 1,
  });

  const { userId, businessId, staffId } = await confirm({ ...card, scanId });
  assert.deepEqual(
    [userId, businessId, staffId],
    [diner.user.id, business.id, staff.user.id],
  );
  assert.equal((await preview(card)).code, "code_used");
});

test("a code outlives its refresh, and expires after 120 seconds", async () => {
  const { diner, preview, assertRefused } = await openTill();
  const card = await showCard(diner);
  server.clock.advance({ seconds: 100 });
  assert.equal((await preview(card)).displayName, "Nora K.");
  server.clock.advance({ seconds: 21 });
  await assertRefused(card, "code_expired");
});

test("a code spent at one business is used at every other", async () => {
  const [first, second] = [await openTill(), await openTill()];
  const card = await showCard(first.diner);
  await first.confirm(card);
  await second.assertRefused(card, "code_used");

  const fresh = await second.confirm(await showCard(first.diner));
  assert.equal(fresh.businessId, second.business.id);
});

test("a lost confirmation can be repeated, even once the code has expired", async () => {
  const { diner, confirm } = await openTill();
  const card = await showCard(diner);
  const first = await confirm(card);
  server.clock.advance({ minutes: 5 });
  assert.deepEqual(await confirm(card), first);
  assert.equal((await diner.get("/redemptions")).body.total, 1);
});

test("two tills that share an account can't both confirm one code", async () => {
  const { diner, confirm, preview } = await openTill({ perkLimitPerDay: 5 });
  const card = await showCard(diner);
  const [atBar, atDoor] = [await preview(card), await preview(card)];
  const first = await confirm({ ...card, scanId: atBar.scanId });
  assert.equal(
    (await confirm({ ...card, scanId: atDoor.scanId })).code,
    "code_used",
  );
  assert.equal((await confirm({ ...card, scanId: atBar.scanId })).id, first.id);
});

test("the limit counts the venue's calendar day", async () => {
  const { diner, staff, confirm, assertRefused } = await openTill({
    perkLimitPerDay: 2,
    lat: 40.99,
    lng: 29.03,
    country: "TR",
  });
  server.clock.set("2027-01-09T20:50Z");
  await confirm();
  await confirm();
  await assertRefused(await showCard(diner), "limit_reached");
  assert.equal((await staff.get("/redemptions/today")).body.total, 2);

  server.clock.set("2027-01-09T21:00Z");
  assert.equal((await confirm()).perkText, "10% off");
  assert.equal((await staff.get("/redemptions/today")).body.total, 1);
});

test("a paused perk is refused, and leaves the code unspent", async () => {
  const { business, diner, confirm, assertRefused } = await openTill();
  const card = await showCard(diner);
  await changeBusiness(server.context, business.id, { active: false });
  await assertRefused(card, "perk_paused");
  await changeBusiness(server.context, business.id, { active: true });
  assert.equal((await confirm(card)).userId, diner.user.id);
});

test("a session is no card, and a card is no session", async () => {
  const { diner, assertRefused } = await openTill();
  for (const token of [diner.token, "", "https://example.com", "MW1-\0"])
    await assertRefused({ token }, "not_our_code");

  const headers = { authorization: `Bearer ${(await showCard(diner)).token}` };
  const answer = await server.guest.call("GET", "/qr-token", { headers });
  assert.equal(answer.status, 401);
});

test("history keeps each perk as it was, newest first, page by page", async () => {
  const { business, diner, confirm } = await openTill({ perkLimitPerDay: 3 });
  for (const perkText of ["Free tea", "Free cake", "Free soup"]) {
    await changeBusiness(server.context, business.id, { perkText });
    await confirm();
    server.clock.advance({ minutes: 1 });
  }
  const read = async (query) => (await diner.get("/redemptions", query)).body;
  const first = await read({ limit: 2 });
  const second = await read({ limit: 2, cursor: first.next });
  assert.deepEqual(
    [...first.redemptions, ...second.redemptions].map((row) => row.perkText),
    ["Free soup", "Free cake", "Free tea"],
  );
  assert.equal(second.next, null);
  assert.equal(first.redemptions[0].venueName, "Casa Verde");
  assert.equal((await read({ cursor: "nonsense" })).code, "bad_cursor");
});

test("staff see their own business's day, by name and never by address", async () => {
  const [ours, theirs] = [await openTill(), await openTill()];
  await theirs.confirm();
  await ours.confirm(
    await showCard(await server.signIn({ displayName: null })),
  );
  const { body } = await ours.staff.get("/redemptions/today");
  assert.deepEqual(
    body.redemptions.map((row) => row.displayName),
    ["A diner"],
  );
  assert.doesNotMatch(JSON.stringify(body), /@/);
});

test("history outlives the staff account, and goes with the diner's", async () => {
  const { business, staff, diner, confirm } = await openTill();
  const colleague = await signInAsStaff(server, business);
  await confirm();
  await staff.delete("/me");
  assert.equal((await diner.get("/redemptions")).body.total, 1);

  const card = await showCard(diner);
  await diner.delete("/me");
  assert.equal((await colleague.get("/redemptions/today")).body.total, 0);
  assert.equal(
    (await colleague.post("/redemptions", card)).body.code,
    "not_our_code",
  );
});
