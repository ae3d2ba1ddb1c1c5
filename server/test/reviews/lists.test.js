import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { addReview, startReviewServer } from "../../../test/support/reviews.js";

let server;
before(async () => (server = await startReviewServer()));
after(() => server.close());

const reviewsOf = async (venue, query) =>
  (await server.guest.get(`/venues/${venue.id}/reviews`, query)).body;

const textsOf = ({ reviews }) => reviews.map(({ text }) => text);

test("a venue lists its verified reviews, newest first and in pages", async () => {
  const venue = await server.addVenue();
  await addReview(server, venue, { text: "first", stars: [5, 4, 3] });
  await addReview(server, venue, { text: "second", stars: [4, 4, 3] });
  await addReview(server, venue, { status: "pending" });
  await addReview(server, venue, { status: "rejected" });
  assert.equal((await reviewsOf(venue)).averages, null);
  await addReview(server, venue, { text: "third", stars: [5, 2, 3] });

  const page = await reviewsOf(venue, { limit: 2 });
  assert.deepEqual(textsOf(page), ["third", "second"]);
  assert.deepEqual(page.averages, { food: 4.7, service: 3.3, value: 3 });

  await addReview(server, venue, { text: "meanwhile" });
  const lastPage = await reviewsOf(venue, { cursor: page.next });
  assert.deepEqual([textsOf(lastPage), lastPage.next], [["first"], null]);
  assert.equal(
    (await reviewsOf(venue, { cursor: "nonsense" })).code,
    "bad_cursor",
  );
});

test("others see a display name and the month of the visit, and nothing closer", async () => {
  server.clock.set("2027-02-03T12:00Z");
  const venue = await server.addVenue();
  const author = await server.signIn({
    email: "nora@example.com",
    displayName: null,
  });
  const { id } = await server.review(venue, {
    author,
    bill: server.billFrom(venue, { daysOld: 9 }),
  });

  assert.deepEqual((await reviewsOf(venue)).reviews, [
    {
      id,
      venueId: venue.id,
      food: 5,
      service: 4,
      value: 3,
      text: "",
      tags: [],
      authorName: "A diner",
      visitedIn: "2027-01",
      mine: false,
    },
  ]);
});

test("my reviews lists mine alone, whatever their status", async () => {
  const [author, venue] = [await server.signIn(), await server.addVenue()];
  await addReview(server, venue, { text: "another's" });
  for (const status of ["verified", "rejected", "pending"]) {
    await addReview(server, venue, { author, status, text: status });
  }

  const { body: page } = await author.get("/reviews", { limit: 2 });
  const { body: lastPage } = await author.get("/reviews", {
    cursor: page.next,
  });
  assert.deepEqual(
    [textsOf(page), textsOf(lastPage)],
    [["pending", "rejected"], ["verified"]],
  );
});

test("a tag is confirmed while two different verified diners agree", async () => {
  const place = { lat: 41.39, lng: 2.17 };
  const venue = await server.addVenue({ ...place, tags: ["vegetarian"] });
  const [regular, second] = [await server.signIn(), await server.signIn()];
  const foundWithView = async () => {
    await server.drainJobs();
    return (await server.guest.get("/venues", { ...place, tags: "view" })).body
      .venues;
  };

  await addReview(server, venue, { author: regular, tags: ["view", "cosy"] });
  await addReview(server, venue, { author: regular, tags: ["view", "quiet"] });
  await addReview(server, venue, { status: "pending", tags: ["view"] });
  assert.deepEqual(await foundWithView(), []);

  await server.review(venue, { author: second, tags: "view,cosy" });
  const [{ tags, atmosphere, confirmedByDiners }] = await foundWithView();
  assert.deepEqual(
    [tags, atmosphere, confirmedByDiners],
    [["vegetarian", "view"], ["cosy"], ["view", "cosy"]],
  );

  await second.delete("/me");
  assert.deepEqual(await foundWithView(), []);
});
