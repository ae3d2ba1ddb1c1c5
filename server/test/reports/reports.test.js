import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { addReview } from "../../../test/support/reviews.js";
import { addRoute, addVenuesAlong } from "../../../test/support/routes.js";
import { startTestServer } from "../../../test/support/server.js";
import { addVenue } from "../../../test/support/venues.js";

let server;
let editor;
before(async () => {
  server = await startTestServer();
  editor = await server.signIn({ role: "editor" });
});
after(() => server.close());

const report = async (subject) =>
  (await server.signIn()).post("/reports", { reason: "spam", ...subject });

const queuedAbout = async ({ id }) =>
  (await editor.get("/editor/reports")).body.reports.filter(
    ({ review, route }) => (review ?? route).id === id,
  );

const decide = ({ id }, action, reason) =>
  editor.post(`/editor/reports/${id}/decision`, { action, reason });

const reportedReview = async (given) => {
  const [author, venue] = [
    given ?? (await server.signIn()),
    await addVenue(server),
  ];
  const review = await addReview(server, venue, { author });
  await report({ reviewId: review.id });
  const [queued] = await queuedAbout(review);
  return { author, venue, review, queued };
};

const shownTo = async (reader, venue) =>
  (await reader.get(`/venues/${venue.id}/reviews`)).body.reviews;

test("reports about one review queue as one, and dismissing leaves the review up", async () => {
  const { venue, review } = await reportedReview();
  const insistent = await server.signIn();
  for (const note of ["Rude", "Very rude"]) {
    await insistent.post("/reports", {
      reviewId: review.id,
      reason: "offensive",
      note,
    });
  }

  const queued = await queuedAbout(review);
  assert.deepEqual(
    queued.map(({ complaints }) => complaints),
    [
      [
        { reason: "spam", note: "" },
        { reason: "offensive", note: "Very rude" },
      ],
    ],
  );
  await decide(queued[0], "dismiss");
  assert.deepEqual(await queuedAbout(review), []);
  assert.equal((await shownTo(server.guest, venue)).length, 1);
});

for (const [action, status, field] of [
  ["hide", "verified", "hiddenReason"],
  ["revoke", "rejected", "rejectReason"],
]) {
  test(`to ${action} a review takes it down and tells its author why`, async () => {
    const { author, venue, review, queued } = await reportedReview();
    await decide(queued, action, "It advertises another place.");

    const { body: own } = await author.get(`/reviews/${review.id}`);
    assert.deepEqual(
      [own.status, own[field]],
      [status, "It advertises another place."],
    );
    assert.deepEqual(await shownTo(server.guest, venue), []);
    assert.equal((await report({ reviewId: review.id })).status, 404);
  });
}

test("of two decisions on a report, the first wins", async () => {
  const { queued } = await reportedReview();
  const answers = await Promise.all([
    decide(queued, "hide", "Spam."),
    decide(queued, "dismiss"),
  ]);
  assert.deepEqual(answers.map(({ status }) => status).sort(), [204, 409]);
});

test("an editor can't decide a report about their own review", async () => {
  const { queued } = await reportedReview(editor);
  assert.deepEqual(
    [queued.mine, (await decide(queued, "dismiss")).status],
    [true, 403],
  );
});

test("a reported route can be withdrawn, but not revoked", async () => {
  const route = await addRoute(
    await server.signIn(),
    await addVenuesAlong(server, [0, 500]),
    { visibility: "community" },
  );
  await report({ routeId: route.id });
  const [queued] = await queuedAbout(route);

  assert.equal((await decide(queued, "revoke", "Spam.")).status, 400);
  assert.equal((await decide(queued, "withdraw")).status, 204);
  assert.deepEqual(
    await server.db.row("select withdrawn from routes where id = $1", [
      route.id,
    ]),
    { withdrawn: true },
  );
});

test("a report names exactly one thing, which isn't the reporter's own", async () => {
  const { author, review } = await reportedReview();
  assert.equal((await report({})).status, 400);
  assert.equal(
    (await report({ reviewId: review.id, routeId: review.id })).status,
    400,
  );
  assert.equal(
    (await author.post("/reports", { reviewId: review.id, reason: "spam" }))
      .status,
    400,
  );
});

test("a blocked author's reviews are hidden from the blocker alone, until unblocked", async () => {
  const [reader, venue] = [await server.signIn(), await addVenue(server)];
  const review = await addReview(server, venue, {
    author: await server.signIn({ displayName: "Troy" }),
  });

  await reader.post("/blocks", { reviewId: review.id });
  const { body: block } = await reader.post("/blocks", { reviewId: review.id });
  await editor.delete(`/blocks/${block.id}`);
  assert.deepEqual((await reader.get("/blocks")).body.blocks, [
    { id: block.id, authorName: "Troy" },
  ]);
  assert.deepEqual(await shownTo(reader, venue), []);
  assert.equal((await shownTo(editor, venue)).length, 1);

  await reader.delete(`/blocks/${block.id}`);
  assert.equal((await shownTo(reader, venue)).length, 1);
});

test("a link route's id alone doesn't give away its author", async () => {
  const route = await addRoute(
    await server.signIn(),
    await addVenuesAlong(server, [0, 500]),
    { visibility: "link" },
  );
  const stranger = await server.signIn();
  assert.equal(
    (await stranger.post("/blocks", { routeId: route.id })).status,
    404,
  );
  assert.equal((await report({ routeId: route.id })).status, 404);
});

test("a reported route is withdrawn though its author has since made it curated", async () => {
  const author = await server.signIn({ role: "editor" });
  const route = await addRoute(author, await addVenuesAlong(server, [0, 500]), {
    visibility: "community",
  });
  await report({ routeId: route.id });
  await author.put(`/routes/${route.id}/curated`);

  await decide((await queuedAbout(route))[0], "withdraw");
  assert.equal((await server.guest.get(`/routes/${route.id}`)).status, 404);
});
