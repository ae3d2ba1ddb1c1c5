import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import {
  addRoute,
  addVenuesAlong,
  editRoute,
} from "../../../test/support/routes.js";
import { startTestServer } from "../../../test/support/server.js";
import { CENTRE } from "../../../test/support/venues.js";
import { withdrawRoute } from "../../src/routes/publishing.js";

const server = await startTestServer();
after(server.close);
const { guest } = server;
const venues = await addVenuesAlong(server, [0, 500]);
const ana = await server.signIn({
  email: "ana.secret@example.com",
  displayName: null,
});

const isListed = async (tab, { id }) =>
  (await guest.get("/routes", { tab, ...CENTRE })).body.routes.some(
    (card) => card.id === id,
  );

test("a private route answers like one that doesn't exist", async () => {
  const { id, shareSlug } = await addRoute(ana, venues);
  const [hidden, missing] = [
    await guest.get(`/routes/${id}`),
    await guest.get(`/routes/${randomUUID()}`),
  ];
  assert.equal(shareSlug, null);
  assert.deepEqual([hidden.status, hidden.body], [404, missing.body]);
});

test("a link route opens for a guest who has the link, and is listed nowhere", async () => {
  const route = await addRoute(ana, venues, { visibility: "link" });
  assert.match(route.shareSlug, /^[0-9a-f]{24}$/);

  const { body } = await guest.get(`/routes/shared/${route.shareSlug}`);
  assert.deepEqual(
    [body.id, body.canEdit, body.authorName],
    [route.id, false, "A diner"],
  );
  assert.doesNotMatch(JSON.stringify(body), /secret|recentSaves/);
  assert.equal((await guest.get(`/routes/${route.id}`)).status, 404);
  assert.equal(
    (await guest.get(`/routes/${route.id}`, { slug: route.shareSlug })).status,
    200,
  );
  assert.equal(await isListed("community", route), false);
});

test("a link survives edits, dies when the route is made private, and stays dead", async () => {
  const shared = await addRoute(ana, venues, { visibility: "link" });
  const published = await editRoute(ana, shared, { visibility: "community" });
  assert.equal(published.shareSlug, shared.shareSlug);

  const hidden = await editRoute(ana, published, { visibility: "private" });
  await editRoute(ana, hidden, { visibility: "link" });
  assert.equal(
    (await guest.get(`/routes/shared/${shared.shareSlug}`)).status,
    404,
  );
  assert.equal(
    (await guest.get(`/routes/${shared.id}`, { slug: shared.shareSlug }))
      .status,
    404,
  );
});

test("a curated route belongs to all editors, until one withdraws it", async () => {
  const [eda, eli] = [
    await server.signIn({ role: "editor" }),
    await server.signIn({ role: "editor" }),
  ];
  const draft = await addRoute(eda, venues);
  const { body: curated } = await eda.put(`/routes/${draft.id}/curated`);
  await eda.delete("/me");
  assert.deepEqual(
    [await isListed("curated", draft), await isListed("community", draft)],
    [true, false],
  );
  assert.equal((await ana.delete(`/routes/${draft.id}`)).status, 403);

  const edited = await editRoute(eli, curated, {
    title: "Better title",
    visibility: "private",
  });
  assert.deepEqual(
    [edited.title, edited.curated, edited.visibility],
    ["Better title", true, "community"],
  );

  const { body: withdrawn } = await eli.delete(`/routes/${draft.id}/curated`);
  assert.deepEqual(
    [withdrawn.ownerId, withdrawn.visibility],
    [eli.user.id, "private"],
  );
  assert.equal(await isListed("curated", draft), false);
});

test("an editor can't take a diner's route by publishing it", async () => {
  const route = await addRoute(ana, venues, { visibility: "community" });
  const editor = await server.signIn({ role: "editor" });
  assert.equal((await editor.put(`/routes/${route.id}/curated`)).status, 403);
});

test("after a report, the author keeps the route and its edits, but can't share it", async () => {
  const route = await addRoute(ana, venues, { visibility: "community" });
  await withdrawRoute(
    server.context,
    route.id,
    (await server.signIn({ role: "editor" })).user,
  );
  const edited = await editRoute(ana, route, { title: "Back again" });
  assert.deepEqual(
    [edited.title, edited.withdrawn, edited.shareSlug],
    ["Back again", true, null],
  );
  assert.equal(await isListed("community", route), false);
});
