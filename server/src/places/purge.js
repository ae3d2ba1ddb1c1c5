import { forgetPlaces } from "./forgetPlaces.js";
import { purgeBefore } from "./settings.js";

const BATCH = 500;

// A route's stops are JSON, which no foreign key covers.
const ROUTE_STOPS = `select stop ->> 'venueId' from routes, jsonb_array_elements(stops) as stop
  where stop ->> 'venueId' = any($1)`;

// Read from the schema, so that a table added later keeps its venues too.
const referencesToVenues = (db) =>
  db.rows(
    `select format('select from %s where %I = venues.id', conrelid::regclass, attname) as query
     from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
     where confrelid = 'venues'::regclass`,
  );

const purgeBatch = (context, before) =>
  context.db.transaction(async (tx) => {
    const expired = await tx.rows(
      `select venue_id from venue_facts where source = 'provider' and recorded_at < $1
       limit $2 for update skip locked`,
      [before, BATCH],
    );
    const ids = expired.map(({ venueId }) => venueId);
    if (ids.length === 0) return 0;

    // Locked first, so that a favourite being added just now is seen below.
    await tx.run(
      "select from venues where id = any($1) order by id for update",
      [ids],
    );
    await forgetPlaces({ ...context, db: tx }, ids);
    await tx.run("delete from place_photos where venue_id = any($1)", [ids]);
    const isUnused = (await referencesToVenues(tx)).map(
      ({ query }) => `not exists (${query})`,
    );
    await tx.run(
      `delete from venues where id = any($1) and ${isUnused.join(" and ")}
         and id not in (${ROUTE_STOPS})`,
      [ids],
    );
    return ids.length;
  });

/** Drops the provider's content past its age. A venue that anything refers to keeps its row. */
export const purgePlaces = async (context) => {
  const { db } = context;
  const before = purgeBefore(context);
  await db.run(
    "update place_areas set fetched_at = null, first_wanted_at = null where fetched_at < $1",
    [before],
  );
  await db.run("delete from place_photos where fetched_at < $1", [before]);
  while ((await purgeBatch(context, before)) === BATCH);
};
