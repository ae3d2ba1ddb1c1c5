import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, test } from "node:test";
import { fixedModel } from "../../../dev/assistant/fixedModel.js";
import { addReview, startReviewServer } from "../../../test/support/reviews.js";
import { addRoute, addVenuesAlong } from "../../../test/support/routes.js";
import { tablesHolding } from "./tablesHolding.js";
import { tryEveryFeature } from "./tryEveryFeature.js";

let server;
before(async () => {
  server = await startReviewServer();
  server.context.model = fixedModel;
});
after(() => server.close());

const filterInTurn = async (candidates, query) => {
  const found = [];
  for (const candidate of candidates) {
    if (await query(candidate)) found.push(candidate);
  }
  return found;
};

const columnsPointingAtUsers = () =>
  server.db.rows(
    `select conrelid::regclass::text as table, attname as column
     from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
     where confrelid = 'users'::regclass`,
  );

const idsOfOwn = async (table, column, userId) =>
  (
    await server.db.rows(`select id from ${table} where ${column} = $1`, [
      userId,
    ])
  ).map(({ id }) => id);

test("no table or job holds anything of a deleted account", async () => {
  const words = "quinceandsaffron";
  const leaver = await server.signIn({ displayName: words });
  const { id, email } = leaver.user;
  await tryEveryFeature(server, leaver, words);

  const untried = await filterInTurn(
    await columnsPointingAtUsers(),
    ({ table, column }) =>
      server.db.row(
        `select 1 where not exists (select from ${table} where ${column} = $1)`,
        [id],
      ),
  );
  // A ticket names its user only between two requests of a sign-in.
  assert.deepEqual(
    untried,
    [{ table: "sign_in_tickets", column: "user_id" }],
    "tryEveryFeature must fill each new table",
  );

  const traces = [
    id,
    email,
    words,
    ...(await idsOfOwn("reviews", "user_id", id)),
    ...(await idsOfOwn("routes", "owner_id", id)),
  ];
  assert.ok(
    (await tablesHolding(server.db, traces)).some(
      ({ name }) => name === "receipts",
    ),
  );

  assert.equal((await leaver.delete("/me")).status, 204);
  assert.deepEqual(await tablesHolding(server.db, traces), []);
  assert.deepEqual(await server.db.rows("select id from mailed_codes"), []);
  const { status, body } = await leaver.get("/me");
  assert.deepEqual([status, body.code], [401, "account_deleted"]);

  await server.drainJobs();
  assert.deepEqual(
    await server.db.rows(
      "select task_identifier from graphile_worker.jobs where last_error is not null",
    ),
    [],
  );
});

test("the ratings lose the account's reviews, and others keep their copies of its routes", async () => {
  const [leaver, copier] = [await server.signIn(), await server.signIn()];
  const venue = await server.addVenue();
  await addReview(server, venue, { author: leaver, stars: [1, 1, 1] });
  for (const stars of [5, 4, 3])
    await addReview(server, venue, { stars: [stars, stars, stars] });
  const route = await addRoute(leaver, await addVenuesAlong(server, [0, 500]), {
    visibility: "community",
  });
  const { body: copy } = await copier.post(`/routes/${route.id}/copy`, {
    id: randomUUID(),
  });

  await leaver.delete("/me");
  assert.deepEqual(await server.ratingOf(venue), {
    appRating: 4,
    verifiedCount: 3,
  });
  assert.equal((await server.guest.get(`/routes/${route.id}`)).status, 404);
  assert.equal(
    (await copier.get(`/routes/${copy.id}`)).body.title,
    route.title,
  );
});
