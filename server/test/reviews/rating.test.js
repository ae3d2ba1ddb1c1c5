import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import fc from "fast-check";
import { addReview, startReviewServer } from "../../../test/support/reviews.js";

let server;
before(async () => (server = await startReviewServer()));
after(() => server.close());

const ratingByHand = (totals) => {
  const [sum, count] = [totals.reduce((a, b) => a + b, 0), totals.length];
  const tenths = Math.floor((20 * sum + 3 * count) / (6 * count));
  return { appRating: count < 3 ? null : tenths / 10, verifiedCount: count };
};

test("the rating appears with the third verified review, and goes with it", async () => {
  const [author, venue] = [await server.signIn(), await server.addVenue()];
  await addReview(server, venue, { stars: [5, 5, 5] });
  await addReview(server, venue, { stars: [4, 4, 3] });
  assert.deepEqual(await server.ratingOf(venue), {
    appRating: null,
    verifiedCount: 2,
  });

  const { id } = await server.review(venue, {
    author,
    food: 5,
    service: 4,
    value: 3,
  });
  assert.deepEqual(await server.ratingOf(venue), {
    appRating: 4.2,
    verifiedCount: 3,
  });

  await author.delete(`/reviews/${id}`);
  assert.deepEqual(await server.ratingOf(venue), {
    appRating: null,
    verifiedCount: 2,
  });
});

test("stars that total 12, 13, 13 and 13 make 4.3", async () => {
  const venue = await server.addVenue();
  for (const food of [4, 5, 5, 5])
    await addReview(server, venue, { stars: [food, 4, 4] });
  assert.equal((await server.ratingOf(venue)).appRating, 4.3);
});

const decideReported = async (review, action) => {
  const editor = await server.signIn({ role: "editor" });
  await editor.post("/reports", { reviewId: review.id, reason: "spam" });
  const { id } = await server.db.row(
    "select id from reports where review_id = $1",
    [review.id],
  );
  return editor.post(`/editor/reports/${id}/decision`, {
    action,
    reason: "Advertising.",
  });
};

const CHANGES = {
  verify: (review) => server.decide(review, { action: "verify" }),
  keep: (review, author) => author.get(`/reviews/${review.id}`),
  hide: (review) => decideReported(review, "hide"),
  revoke: (review) => decideReported(review, "revoke"),
  delete: (review, author) => author.delete(`/reviews/${review.id}`),
  leave: (review, author) => author.delete("/me"),
};

test("the rating is exact after any simultaneous decisions, hiding and deletions", () => {
  const plan = fc.record({
    food: fc.integer({ min: 1, max: 5 }),
    change: fc.constantFrom("verify", ...Object.keys(CHANGES)),
  });
  const isExact = async (plans) => {
    const venue = await server.addVenue();
    const changes = [];
    for (const { food, change } of plans) {
      const author = await server.signIn();
      const review = await (change === "verify"
        ? server.review(venue, { author, food, bill: ["Smudged"] })
        : addReview(server, venue, {
            author,
            stars: [food, 4, 3],
            tags: ["view"],
          }));
      changes.push(() => CHANGES[change](review, author));
    }
    const answers = await Promise.all(changes.map((change) => change()));

    const left = plans.filter(({ change }) =>
      ["verify", "keep"].includes(change),
    );
    assert.deepEqual(
      answers.filter(({ status }) => status >= 400),
      [],
    );
    assert.deepEqual(
      await server.ratingOf(venue),
      ratingByHand(left.map(({ food }) => food + 7)),
    );
  };
  return fc.assert(
    fc.asyncProperty(fc.array(plan, { minLength: 10, maxLength: 14 }), isExact),
    {
      seed: 5,
      numRuns: 5,
      endOnFailure: true,
    },
  );
});

test("accounts that reviewed the same venues can be deleted at once", async () => {
  const venues = [
    await server.addVenue(),
    await server.addVenue(),
    await server.addVenue(),
  ];
  const leavers = await Promise.all(
    [1, 2, 3, 4, 5, 6].map(() => server.signIn()),
  );
  for (const author of leavers) {
    for (const venue of venues.reverse())
      await addReview(server, venue, { author });
  }
  await Promise.all(leavers.slice(1).map((leaver) => leaver.delete("/me")));

  for (const venue of venues)
    assert.deepEqual(await server.ratingOf(venue), ratingByHand([12]));
});
