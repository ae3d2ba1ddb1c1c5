import { recordFacts } from "./facts.js";
import { venueNotFound } from "./read.js";

const LABEL_FIELDS = ["cuisine", "tags", "atmosphere"];

const without = (labels, unwanted) =>
  labels.filter((label) => !unwanted.includes(label));

// Labels are kept as what editors added and struck out, so other sources can still add theirs.
const relabel = (facts, venue, changes) =>
  LABEL_FIELDS.filter((field) => changes[field]).reduce(
    (merged, field) => {
      const added = without(changes[field], venue[field]);
      const removed = without(venue[field], changes[field]);
      // A vegan place is vegetarian only by implication, which would go with its vegan tag.
      const kept = removed.includes("vegan")
        ? changes[field].filter((tag) => tag === "vegetarian")
        : [];
      return {
        ...merged,
        [field]: [...without(facts[field] ?? [], removed), ...added, ...kept],
        struckOut: [...without(merged.struckOut ?? [], added), ...removed],
      };
    },
    { ...facts, ...changes },
  );

/** Adds to what editors say of a venue. Fields that `changes` leaves out still follow their sources. */
export const correctVenue = (context, venueId, changes) =>
  context.db.transaction(async (tx) => {
    const venue = await tx.row(
      `select ${LABEL_FIELDS} from venues where id = $1 for no key update`,
      [venueId],
    );
    if (!venue) throw venueNotFound();
    const earlier = await tx.row(
      "select facts from venue_facts where venue_id = $1 and source = 'editors'",
      [venueId],
    );
    await recordFacts(
      { ...context, db: tx },
      {
        source: "editors",
        venueId,
        facts: relabel(earlier?.facts ?? {}, venue, changes),
      },
    );
  });
