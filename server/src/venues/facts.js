import { linkRecords } from "./linkRecords.js";
import { rebuildVenues } from "./rebuild.js";

/**
 * Stores what one source (import, provider, diners or editors) says of several places, in place of
 * what it said before, and gives their venues' ids in order. A record is `{sourceId, facts}`, or
 * `{venueId, facts}` for a venue already known. Facts are named like a venue's fields.
 */
export const recordManyFacts = ({ db, now }, source, records) =>
  db.transaction(async (tx) => {
    const linked = await linkRecords(tx, source, records);
    const latest = new Map(linked.map((record) => [record.venueId, record]));
    await tx.run(
      `insert into venue_facts (source, source_id, venue_id, facts, recorded_at)
       select $1, coalesce("sourceId", "venueId"), "venueId", facts, $3
       from jsonb_to_recordset($2) as record ("sourceId" text, "venueId" text, facts jsonb)
       order by "venueId"
       on conflict (venue_id, source) do update
       set source_id = excluded.source_id, facts = excluded.facts, recorded_at = excluded.recorded_at`,
      [source, JSON.stringify([...latest.values()]), now()],
    );
    await rebuildVenues(tx, [...latest.keys()]);
    return linked.map(({ venueId }) => venueId);
  });

/** The same for one place. */
export const recordFacts = async (context, { source, ...record }) =>
  (await recordManyFacts(context, source, [record]))[0];

/** Drops what one source said of these venues. One that no source describes leaves Discover. */
export const forgetFacts = ({ db }, source, venueIds) =>
  db.transaction(async (tx) => {
    const forgotten = await tx.rows(
      "delete from venue_facts where source = $1 and venue_id = any($2) returning venue_id",
      [source, venueIds],
    );
    await rebuildVenues(
      tx,
      forgotten.map(({ venueId }) => venueId),
    );
  });
