import {
  ATMOSPHERES,
  PREFERENCE_TAGS,
} from "@morselway/rules/venues/vocabulary";
import { recordFacts } from "../venues/facts.js";

const DINERS_WHO_MUST_AGREE = 2;

/** The database queues this whenever a review with tags starts or stops counting. */
export const confirmDinerTags = (context, { venueId }) =>
  context.db.transaction(async (tx) => {
    // Without the lock, an older count could be written after a newer one.
    await tx.run(
      "select pg_advisory_xact_lock(hashtext('diner tags'), hashtext($1))",
      [venueId],
    );
    const agreed = await tx.rows(
      `select tag from reviews, unnest(tags) as tag where venue_id = $1 and counts
       group by tag having count(distinct user_id) >= $2 order by tag`,
      [venueId, DINERS_WHO_MUST_AGREE],
    );
    const agreedAmong = (vocabulary) =>
      agreed.map(({ tag }) => tag).filter((tag) => tag in vocabulary);

    await recordFacts(
      { ...context, db: tx },
      {
        source: "diners",
        venueId,
        facts: {
          tags: agreedAmong(PREFERENCE_TAGS),
          atmosphere: agreedAmong(ATMOSPHERES),
        },
      },
    );
  });
