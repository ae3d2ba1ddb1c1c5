import { forgetFacts, recordManyFacts } from "../venues/facts.js";

/**
 * Drops what the provider said of these venues, except that an imported one has closed: the import
 * would open it again, and no search would put that right, since searches leave closed places out.
 */
export const forgetPlaces = (context, venueIds) =>
  context.db.transaction(async (db) => {
    const closures = await db.rows(
      `select source_id, venue_id, json_build_object('status', facts -> 'status') as facts
       from venue_facts
       where source = 'provider' and facts ->> 'status' = 'closed_for_good'
         and venue_id in (select venue_id from venue_facts where source = 'import' and venue_id = any($1))`,
      [venueIds],
    );
    await forgetFacts({ ...context, db }, "provider", venueIds);
    await recordManyFacts({ ...context, db }, "provider", closures);
  });
