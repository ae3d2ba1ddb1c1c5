import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { addMember, signInAsStaff } from "../../../test/support/perks.js";
import { startTestServer } from "../../../test/support/server.js";
import { addVenue, metersNorth } from "../../../test/support/venues.js";
import { isStaffOf } from "../../src/perks/staff.js";
import { readVenue } from "../../src/venues/read.js";

const server = await startTestServer();
after(server.close);
const editor = await server.signIn({ role: "editor" });

const PERK = { perkText: "Free espresso", perkLimitPerDay: 1 };
const join = async (venueId, changes) =>
  (await editor.post("/member-businesses", { venueId, ...PERK, ...changes }))
    .body;
const pathOf = ({ id }) => `/member-businesses/${id}`;

test("the venue shows its perk while it runs, also after a new import", async () => {
  const { id } = await addVenue(server);
  const shown = async () => (await readVenue(server.context, id)).perk;
  const business = await join(id, { perkText: "  Free\n espresso " });
  await addVenue(server, { id, name: "Casa Nova" });
  assert.equal(await shown(), "Free espresso");

  await editor.patch(pathOf(business), { active: false });
  await editor.patch(pathOf(business), { perkText: "Free tea" });
  assert.equal(await shown(), null);

  await editor.patch(pathOf(business), { active: true });
  assert.equal(await shown(), "Free tea");
});

test("a member that can't be added is refused with the reason", async () => {
  const { id } = await addVenue(server);
  const closed = await addVenue(server, { status: "closed_for_good" });
  assert.match((await join(id, { perkText: " " })).message, /at least 3/);
  assert.match(
    (await join(id, { perkLimitPerDay: 0 })).message,
    /from 1 to 20/,
  );
  assert.equal((await join("nowhere")).code, "venue_not_found");
  assert.equal((await join(closed.id)).code, "venue_closed");
  await join(id);
  assert.equal((await join(id)).message, "Casa Verde is already a member.");
  assert.equal(
    (await editor.patch(pathOf({ id: randomUUID() }), PERK)).status,
    404,
  );
});

test("editors find members by name, paused ones too", async () => {
  const paused = await addMember(server, { name: "Döner Haus" });
  await editor.patch(pathOf(paused), { active: false });
  await addMember(server, { name: "Doner Express" });
  const search = async (query) =>
    (await editor.get("/member-businesses", { q: "doner", limit: 1, ...query }))
      .body;
  const first = await search();
  const second = await search({ cursor: first.next });
  assert.equal(first.businesses[0].venue.name, "Doner Express");
  assert.deepEqual([second.businesses[0].id, second.next], [paused.id, null]);
});

test("diners get running perks nearest first, and pages skip no neighbour", async () => {
  const from = (meters) => metersNorth(100_000 + meters);
  for (const [name, meters] of [
    ["Far", 30_000],
    ["Stall 1", 500],
    ["Stall 2", 500],
    ["Stall 3", 500],
    ["Near", 100],
  ])
    await addMember(server, { name, ...from(meters) });
  await addVenue(server, { name: "No perk", ...from(0) });
  await editor.patch(pathOf(await addMember(server, from(0))), {
    active: false,
  });

  const read = async (query) =>
    (await server.guest.get("/perks", { ...from(0), ...query })).body;
  const first = await read({ limit: 2 });
  const second = await read({ limit: 3, cursor: first.next });
  assert.deepEqual(
    [...first.venues, ...second.venues].map(({ name }) => name),
    ["Near", "Stall 1", "Stall 2", "Stall 3", "Far"],
  );
  assert.equal(first.venues[0].distanceMeters, 100);
});

test("staff are added by address, once, before they have an account", async () => {
  const path = `${pathOf(await addMember(server))}/staff`;
  await editor.post(path, { email: " Sami@Example.com " });
  const { body } = await editor.post(path, { email: "sami@example.com" });
  assert.deepEqual(
    body.staff.map(({ email }) => email),
    ["sami@example.com"],
  );
});

test("staff belong to one business, and lose the scanner on removal", async () => {
  const ours = await addMember(server, { name: "Bao House" });
  const theirs = await addMember(server);
  const staff = await signInAsStaff(server, ours);
  const { id, email } = staff.user;

  const poached = await editor.post(`${pathOf(theirs)}/staff`, { email });
  assert.match(poached.body.message, /staff at Bao House/);
  await editor.delete(`${pathOf(theirs)}/staff/${id}`);
  assert.equal(await isStaffOf(server.db, id, ours.venueId), true);
  assert.equal(await isStaffOf(server.db, id, theirs.venueId), false);

  await editor.delete(`${pathOf(ours)}/staff/${id}`);
  assert.equal((await staff.get("/redemptions/today")).status, 403);
});

test("an editor who joins and leaves a staff stays an editor", async () => {
  const path = `${pathOf(await addMember(server))}/staff`;
  await editor.post(path, { email: editor.user.email });
  assert.equal((await editor.get("/redemptions/today")).status, 200);
  await editor.delete(`${path}/${editor.user.id}`);
  assert.equal((await editor.get("/member-businesses")).status, 200);
});
