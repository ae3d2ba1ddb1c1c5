import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import {
  addRoute,
  addVenuesAlong,
  editRoute,
  routeThrough,
  stopsAt,
} from "../../../test/support/routes.js";
import { startTestServer } from "../../../test/support/server.js";

const server = await startTestServer();
after(server.close);
const venues = await addVenuesAlong(server, [0, 500, 900]);

const titlesOf = async (client) =>
  (await client.get("/routes/mine")).body.routes
    .map(({ title }) => title)
    .sort();

const dinerWithRoute = async (changes) => {
  const ana = await server.signIn();
  return { ana, route: await addRoute(ana, venues, changes) };
};

test("a creation that is sent again, even at once or after an edit, makes one route", async () => {
  const ana = await server.signIn();
  const id = randomUUID();
  const create = () => ana.put(`/routes/${id}`, routeThrough(venues));

  const answers = await Promise.all([create(), create(), create()]);
  assert.deepEqual(
    answers.map(({ body }) => body.revision),
    [1, 1, 1],
  );
  await editRoute(ana, answers[0].body, { title: "From the tablet" });
  await create();
  assert.deepEqual(await titlesOf(ana), ["From the tablet"]);
});

test("when two devices edit one route, neither edit is lost", async () => {
  const { ana, route } = await dinerWithRoute({ visibility: "community" });
  const fromPhone = await editRoute(ana, route, { title: "From the phone" });
  const editOnTablet = () =>
    editRoute(ana, route, { stops: stopsAt(venues.slice(1)) });
  const fromTablet = await editOnTablet();

  assert.deepEqual(
    [fromPhone.conflictOf, fromTablet.conflictOf],
    [null, route.id],
  );
  assert.deepEqual(
    [fromTablet.stopNames, fromTablet.visibility],
    [["At 500", "At 900"], "private"],
  );
  assert.equal((await editOnTablet()).id, fromTablet.id);
  assert.deepEqual(await titlesOf(ana), [
    "From the phone",
    "Harbour walk (other version)",
  ]);
});

test("edits that arrive at the same moment are all kept", async () => {
  const { ana, route } = await dinerWithRoute();
  const titles = ["Edit A", "Edit B", "Edit C", "Edit D"];
  const saved = await Promise.all(
    titles.map((title) => editRoute(ana, route, { title })),
  );
  assert.equal(saved.filter(({ id }) => id === route.id).length, 1);
  assert.deepEqual(
    (await titlesOf(ana)).map((title) => title.slice(0, 6)),
    titles,
  );
});

test("a chain of offline edits doesn't conflict with itself, even when it changes its mind", async () => {
  const { ana, route } = await dinerWithRoute();
  for (const title of ["First", "Second", "First"]) {
    await editRoute(ana, route, { title, chainId: "phone" });
  }
  assert.deepEqual(await titlesOf(ana), ["First"]);
});

test("a chain that missed another edit ends as one other version, within the title's limit", async () => {
  const { ana, route } = await dinerWithRoute();
  await editRoute(ana, route, { title: "From the tablet", chainId: "tablet" });
  for (const title of ["First", "x".repeat(60)]) {
    await editRoute(ana, route, { title, chainId: "phone" });
  }
  assert.deepEqual(await titlesOf(ana), [
    "From the tablet",
    `${"x".repeat(44)} (other version)`,
  ]);
});

test("a conflicting edit that made the route private still kills its link", async () => {
  const { ana, route } = await dinerWithRoute({ visibility: "link" });
  await editRoute(ana, route, { title: "From the tablet" });
  await editRoute(ana, route, { visibility: "private" });
  assert.equal(
    (await server.guest.get(`/routes/shared/${route.shareSlug}`)).status,
    404,
  );
  assert.equal(
    (await ana.get(`/routes/${route.id}`)).body.title,
    "From the tablet",
  );
});

test("a conflicting edit that merely missed the sharing leaves the link alone", async () => {
  const { ana, route } = await dinerWithRoute();
  const { shareSlug } = await editRoute(ana, route, { visibility: "link" });
  await editRoute(ana, route, { title: "From the tablet" });
  assert.equal(
    (await server.guest.get(`/routes/shared/${shareSlug}`)).status,
    200,
  );
});

test("an edit to a route deleted elsewhere is kept once, and not published again", async () => {
  const { ana, route } = await dinerWithRoute({ visibility: "community" });
  await ana.delete(`/routes/${route.id}`);
  const edit = () =>
    editRoute(ana, route, { title: "Still wanted", chainId: "phone" });
  assert.equal((await edit()).visibility, "private");
  assert.equal((await edit()).visibility, "private");
  assert.deepEqual(await titlesOf(ana), ["Still wanted"]);
});
