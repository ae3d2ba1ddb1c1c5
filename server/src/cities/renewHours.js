import { utcDateOf } from "@morselway/rules/venues/clock";
import { recordManyFacts } from "../venues/facts.js";
import { lockNewVenues } from "../venues/linkRecords.js";

// Small, because working out hours holds up this process's requests.
const BATCH = 10;

const renewBatch = (context) =>
  context.db.transaction(async (tx) => {
    // An import under way holds this lock, and its facts must not be overwritten with older ones.
    await lockNewVenues(tx);
    const due = await tx.rows(
      "select source_id, venue_id, facts from venue_facts where facts ->> 'hoursDueOn' <= $1 limit $2",
      [utcDateOf(context.now()), BATCH],
    );
    if (due.length === 0) return false;

    const { withHours } = await import("./osmHours.js");
    const records = due.map((record) => ({
      ...record,
      facts: withHours(record.facts, context.now()),
    }));
    await recordManyFacts({ ...context, db: tx }, "import", records);
    return true;
  });

/** Keeps holidays and seasons worked out ahead, however long ago a city was imported. */
export const renewHours = async (context) => {
  while (await renewBatch(context));
};
