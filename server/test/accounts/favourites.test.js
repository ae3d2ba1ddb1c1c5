import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { MAX_FAVOURITES } from "@morselway/rules/accounts/favourites";
import { startTestServer } from "../../../test/support/server.js";
import { addVenue, metersNorth } from "../../../test/support/venues.js";
import { recordManyFacts } from "../../src/venues/facts.js";

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const pathOf = (id) => `/favourites/${encodeURIComponent(id)}`;
const namesOf = async (client) =>
  (await client.get("/favourites")).body.favourites.map(
    ({ venue }) => venue.name,
  );

test("favourites come newest first, closed places too, and every write is safe to repeat", async () => {
  const [diner, other] = [await server.signIn(), await server.signIn()];
  const open = await addVenue(server, { id: "node/1", name: "Mira" });
  const closed = await addVenue(server, {
    name: "Lantern",
    status: "closed_for_good",
  });
  for (const { id } of [open, closed, open]) {
    server.clock.advance({ seconds: 1 });
    assert.equal((await diner.put(pathOf(id))).status, 204);
  }
  await other.delete(pathOf(open.id));
  assert.deepEqual(
    [await namesOf(diner), await namesOf(other)],
    [["Lantern", "Mira"], []],
  );

  await diner.delete(pathOf(closed.id));
  assert.equal((await diner.delete(pathOf(closed.id))).status, 204);
  assert.deepEqual(await namesOf(diner), ["Mira"]);
});

test("a place that doesn't exist is refused", async () => {
  const diner = await server.signIn();
  assert.equal((await diner.put(pathOf("nowhere"))).status, 404);
  assert.equal((await diner.put(pathOf("no\0where"))).status, 400);
});

test("the limit holds for adds at once, and a repeat at the limit passes", async () => {
  const ids = Array.from(
    { length: MAX_FAVOURITES + 2 },
    (_, index) => `many-${index}`,
  );
  await recordManyFacts(
    server.context,
    "import",
    ids.map((venueId, index) => ({
      venueId,
      facts: { name: venueId, ...metersNorth(index * 200) },
    })),
  );
  const diner = await server.signIn();
  await server.db.run(
    "insert into favourites select $1, unnest($2::text[]), now()",
    [diner.user.id, ids.slice(3)],
  );

  const answers = await Promise.all(
    ids.slice(0, 3).map((id) => diner.put(pathOf(id))),
  );
  assert.deepEqual(answers.map(({ status }) => status).sort(), [204, 400, 400]);
  assert.equal((await diner.put(pathOf(ids.at(-1)))).status, 204);
  assert.equal((await namesOf(diner)).length, MAX_FAVOURITES);
});
