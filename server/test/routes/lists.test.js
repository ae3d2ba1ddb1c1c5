import assert from "node:assert/strict";
import { after, test } from "node:test";
import { addRoute, addVenuesAlong } from "../../../test/support/routes.js";
import { startTestServer } from "../../../test/support/server.js";
import { CENTRE } from "../../../test/support/venues.js";

const server = await startTestServer();
after(server.close);
const [near, middle, far] = await addVenuesAlong(server, [200, 3000, 900_000]);
const ana = await server.signIn();
const community = { tab: "community", ...CENTRE };

const created = [];
for (const [stops, district] of [
  [[far, near], "Kadıköy"],
  ...Array(5).fill([[near, middle], "Old Harbour"]),
  [[middle, near], "old harbour"],
]) {
  server.clock.advance({ minutes: 1 });
  created.push(
    await addRoute(ana, stops, { district, visibility: "community" }),
  );
}

const readInPairs = async (path, query) => {
  const { routes, next } = (await ana.get(path, { ...query, limit: 2 })).body;
  return next
    ? [...routes, ...(await readInPairs(path, { ...query, cursor: next }))]
    : routes;
};

test("pages run nearest first, and miss none of the routes that start at one venue", async () => {
  const cards = await readInPairs("/routes", community);
  assert.deepEqual(
    cards.map((card) => card.distanceMeters),
    [200, 200, 200, 200, 200, 3000, 900_000],
  );
  assert.equal(new Set(cards.map(({ id }) => id)).size, 7);
});

test("a card says what its route says", async () => {
  const { routes } = (
    await server.guest.get("/routes", { ...community, district: " KADIKOY " })
  ).body;
  const [{ distanceMeters, ...card }] = routes;
  assert.equal(routes.length, 1);
  assert.deepEqual({ ...created[0], ...card }, created[0]);
  assert.deepEqual(
    [card.stopNames, card.authorName],
    [["At 900000", "At 200"], "Ana"],
  );
});

test("each district is offered once, nearest first", async () => {
  const { districts } = (await server.guest.get("/routes/districts", community))
    .body;
  assert.deepEqual(districts, ["Old Harbour", "Kadıköy"]);
});

test("a diner's own routes come in full, last changed first", async () => {
  assert.deepEqual(
    await readInPairs("/routes/mine"),
    created.map(({ conflictOf, ...route }) => route).reverse(),
  );
});

test("a blocked author's routes are hidden from the one who blocked them", async () => {
  const ben = await server.signIn();
  await ben.post("/blocks", { routeId: created[0].id });
  assert.deepEqual((await ben.get("/routes", community)).body.routes, []);
  assert.equal(
    (await server.guest.get("/routes", community)).body.routes.length,
    7,
  );
});

test("a cursor from another list is refused", async () => {
  const { next: cursor } = (await ana.get("/routes/mine", { limit: 1 })).body;
  assert.equal(
    (await ana.get("/routes", { ...community, cursor })).body.code,
    "bad_cursor",
  );
});
