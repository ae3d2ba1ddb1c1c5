import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { providerPlace } from "../../../test/support/placesApi.js";
import { addVenue, CENTRE, metersNorth } from "../../../test/support/venues.js";
import {
  discover,
  look,
  settled,
  startWithProvider,
  streetOf,
} from "./support.js";

const read = async (server, id) =>
  (await server.guest.get(`/venues/${id}`)).body;

test("a stale area or venue is served at once, and refreshed behind", async (t) => {
  const { server, api } = await startWithProvider(t, streetOf(1));
  await look(server);
  const readers = [
    async () => (await discover(server)).body.venues[0],
    () => read(server, "p_n0"),
  ];
  for (const readIt of readers) {
    const before = api.places[0].rating;
    api.places[0].rating = before - 1;
    server.clock.advance({ days: 8 });
    assert.equal((await readIt()).externalRating, before);
    await server.drainJobs();
    assert.equal((await readIt()).externalRating, before - 1);
  }
});

test("a place that moved twice is closed and found again, and an obsolete one leaves Discover", async (t) => {
  const { server, api } = await startWithProvider(t, [
    providerPlace("first", "Mira", CENTRE),
    ...streetOf(1),
  ]);
  await look(server);
  const movedTo = (movedPlaceId) => ({
    businessStatus: "CLOSED_PERMANENTLY",
    movedPlaceId,
  });
  api.places = [
    providerPlace("first", "Mira", CENTRE, movedTo("second")),
    providerPlace("second", "Mira", metersNorth(400), movedTo("third")),
    providerPlace("third", "Mira", metersNorth(40_000)),
  ];
  server.clock.advance({ days: 8 });
  assert.deepEqual(await settled(server), []);
  assert.equal((await read(server, "p_first")).status, "closed_for_good");
  assert.equal((await read(server, "p_third")).status, "open");
});

test("a purge leaves other sources' facts, and the id, name and position of what people saved", async (t) => {
  const { server } = await startWithProvider(t, streetOf(6));
  const imported = await addVenue(server, {
    name: "Number 5",
    ...metersNorth(125),
    cuisine: ["thai"],
  });
  await look(server);
  const diner = await server.signIn();
  await diner.put("/favourites/p_n0");
  await diner.put(`/routes/${randomUUID()}`, {
    title: "Two doors",
    theme: "gourmet",
    district: "Centre",
    mode: "walk",
    visibility: "private",
    stops: [{ venueId: "p_n1" }, { venueId: "p_n2" }],
  });
  await server.db.run(
    `insert into reviews (venue_id, user_id, food, service, value, text, tags, status, submitted_on, created_at)
     values ('p_n3', $1, 4, 4, 4, '', '{}', 'verified', current_date, now())`,
    [diner.user.id],
  );

  server.clock.advance({ days: 29 });
  await server.runScheduled("purgePlaces");
  assert.equal((await read(server, imported.id)).externalRating, 4);
  server.clock.advance({ days: 2 });
  await server.runScheduled("purgePlaces");

  for (const index of [0, 1, 2, 3]) {
    const { name, lat, externalRating } = await read(server, `p_n${index}`);
    assert.deepEqual(
      [name, lat, externalRating],
      [`Number ${index}`, metersNorth(index * 25).lat, null],
    );
  }
  assert.equal((await read(server, "p_n4")).code, "venue_not_found");
  const { cuisine, externalRating } = await read(server, imported.id);
  assert.deepEqual([cuisine, externalRating], [["thai"], null]);

  assert.deepEqual(
    (await settled(server)).map(({ id }) => id),
    ["p_n0", "p_n1", "p_n2", "p_n3", "p_n4", imported.id],
  );
});

test("a purge doesn't reopen an imported venue that the provider knew had closed", async (t) => {
  const { server, api } = await startWithProvider(t, streetOf(1));
  const { id } = await addVenue(server, { name: "Number 0" });
  await look(server);
  api.places[0].businessStatus = "CLOSED_PERMANENTLY";
  server.clock.advance({ days: 8 });
  assert.deepEqual(await settled(server), []);

  for (let purges = 0; purges < 2; purges += 1) {
    server.clock.advance({ days: 31 });
    await server.runScheduled("purgePlaces");
    assert.deepEqual(await settled(server), []);
    assert.equal((await read(server, id)).externalRating, null);
  }

  api.places[0].businessStatus = "OPERATIONAL";
  server.clock.advance({ days: 8 });
  assert.deepEqual(
    (await settled(server)).map((venue) => venue.id),
    [id],
  );
});

test("a member known only from the provider stays among the perks after a purge", async (t) => {
  const { server } = await startWithProvider(t, streetOf(1));
  await look(server);
  const editor = await server.signIn({ role: "editor" });
  await editor.post("/member-businesses", {
    venueId: "p_n0",
    perkText: "10% off",
    perkLimitPerDay: 1,
  });
  server.clock.advance({ days: 31 });
  await server.runScheduled("purgePlaces");

  const { venues } = (await server.guest.get("/perks", CENTRE)).body;
  assert.deepEqual(
    venues.map(({ id }) => id),
    ["p_n0"],
  );
});
