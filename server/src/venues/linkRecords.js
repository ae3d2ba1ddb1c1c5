const knownVenueIds = async (tx, source, records) => {
  const rows = await tx.rows(
    `select given as source_id, coalesce(
       (select venue_id from venue_facts where source = $1 and source_id = given),
       (select id from venues where id = given)) as venue_id
     from unnest($2::text[]) as given`,
    [source, records.map(({ sourceId }) => sourceId)],
  );
  return new Map(rows.map(({ sourceId, venueId }) => [sourceId, venueId]));
};

/** Gives each record its `venueId`. A place that is new to us takes its source's id. */
export const linkRecords = async (tx, source, records) => {
  const unlinked = records.filter(({ venueId }) => !venueId);
  if (unlinked.length === 0) return records;

  // Two sources that met one new place at the same moment would each make a venue of it.
  await tx.run(
    "select pg_advisory_xact_lock(hashtext('morselway new venues'))",
  );
  const known = await knownVenueIds(tx, source, unlinked);
  return records.map((record) => ({
    ...record,
    venueId: record.venueId ?? known.get(record.sourceId) ?? record.sourceId,
  }));
};
