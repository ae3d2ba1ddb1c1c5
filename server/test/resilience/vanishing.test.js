import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, test } from "node:test";
import { fixedModel } from "../../../dev/assistant/fixedModel.js";
import { addReview, startReviewServer } from "../../../test/support/reviews.js";
import {
  addRoute,
  addVenuesAlong,
  routeThrough,
} from "../../../test/support/routes.js";
import { CENTRE } from "../../../test/support/venues.js";
import { eventually } from "./eventually.js";

let server;
let venues;
before(async () => {
  server = await startReviewServer();
  server.context.model = fixedModel;
  venues = await addVenuesAlong(server, [0, 500]);
});
after(() => server.close());

/** The answer to a request that finds a row, which is then deleted before the request can write. */
const whileDeleting = async (table, { id }, request) => {
  let answer;
  await server.db.transaction(async (tx) => {
    await tx.run(`delete from ${table} where id = $1`, [id]);
    answer = request();
    await eventually("the request waits for the row", () =>
      server.db.row(
        "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
      ),
    );
  });
  const { status, body } = await answer;
  return [status, body.code];
};

for (const [what, write] of Object.entries({
  "a favourite": (diner) => diner.put(`/favourites/${venues[0].id}`),
  "a name": (diner) => diner.patch("/me", { displayName: "Bea" }),
  "an alerts switch": (diner) =>
    diner.put("/alerts/subscription", { memberAlerts: true }),
  "a preference": (diner) => diner.put("/preferences", { budget: 2 }),
  "a question": (diner) =>
    diner.post("/assistant/questions", { ...CENTRE, text: "Lunch?" }),
  "a review": (diner) => server.send(diner, venues[0]),
  "a route": (diner) =>
    diner.put(`/routes/${randomUUID()}`, routeThrough(venues)),
}))
  test(`${what} sent as its account is deleted is refused`, async () => {
    const diner = await server.signIn();
    assert.deepEqual(
      await whileDeleting("users", diner.user, () => write(diner)),
      [404, "not_found"],
    );
  });

test("so is a report of a review, or progress on a route, that is being deleted", async () => {
  const diner = await server.signIn();
  const review = await addReview(server, venues[0]);
  const route = await addRoute(diner, venues);

  assert.deepEqual(
    await whileDeleting("reviews", review, () =>
      diner.post("/reports", { reviewId: review.id, reason: "spam" }),
    ),
    [404, "not_found"],
  );
  assert.deepEqual(
    await whileDeleting("routes", route, () =>
      diner.put(`/routes/${route.id}/progress`),
    ),
    [404, "not_found"],
  );
});

test("a route isn't saved with a stop that is being purged, so its owner's routes still open", async () => {
  const [diner, purged] = [await server.signIn(), await server.addVenue()];

  assert.deepEqual(
    await whileDeleting("venues", purged, () =>
      diner.put(`/routes/${randomUUID()}`, routeThrough([venues[0], purged])),
    ),
    [400, "unknown_stop"],
  );
  assert.deepEqual((await diner.get("/routes/mine")).body.routes, []);
});
