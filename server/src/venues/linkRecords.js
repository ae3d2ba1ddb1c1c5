import { randomUUID } from "node:crypto";
import { findSamePlaces } from "./samePlace.js";

/** Without it, two writers that met one new place at the same moment would each make a venue of it. */
export const lockNewVenues = (tx) =>
  tx.run("select pg_advisory_xact_lock(hashtext('morselway new venues'))");

// A venue whose source was purged still bears that source's id.
const lookUp = (tx, source, records) =>
  tx.rows(
    `select given as source_id, namesake.id is not null as is_taken,
       coalesce(said.venue_id, case when other.venue_id is null then namesake.id end) as venue_id
     from unnest($2::text[]) as given
     left join venue_facts as said on said.source = $1 and said.source_id = given
     left join venues as namesake on namesake.id = given
     left join venue_facts as other on other.source = $1 and other.venue_id = given`,
    [source, records.map(({ sourceId }) => sourceId)],
  );

/** Gives each record its `venueId`. A place that is new to us takes its source's id. */
export const linkRecords = async (tx, source, records) => {
  const unlinked = records.filter(({ venueId }) => !venueId);
  if (unlinked.length === 0) return records;

  await lockNewVenues(tx);
  const known = new Map(
    (await lookUp(tx, source, unlinked)).map((row) => [row.sourceId, row]),
  );
  const strangers = unlinked.filter(
    ({ sourceId }) => !known.get(sourceId).venueId,
  );
  const matched = await findSamePlaces(tx, source, strangers);

  const idFor = (sourceId) => {
    const { venueId, isTaken } = known.get(sourceId);
    return (
      venueId ??
      matched.get(sourceId) ??
      (isTaken ? `${sourceId}_${randomUUID()}` : sourceId)
    );
  };
  return records.map((record) => ({
    ...record,
    venueId: record.venueId ?? idFor(record.sourceId),
  }));
};
