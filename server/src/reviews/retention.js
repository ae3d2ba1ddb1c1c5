import { RECEIPT_KEPT_DAYS } from "@morselway/rules/reviews/limits";
import { DateTime } from "luxon";

const LAST_ZONE_TO_END_A_DAY = "UTC-12";

/** Deletes receipts, fingerprints and waits that no rule needs any more. */
export const forgetOldReceipts = async ({ db, now }) => {
  const today = DateTime.fromJSDate(now(), {
    zone: LAST_ZONE_TO_END_A_DAY,
  }).toISODate();
  await db.run(
    "delete from receipts where decided_at <= $1::timestamptz - make_interval(days => $2)",
    [now(), RECEIPT_KEPT_DAYS],
  );
  await db.run("delete from review_waits where ends_on <= $1", [today]);
  // A copy that was sent in time may still be waiting for its decision.
  await db.run(
    `delete from used_receipts as used where usable_until < $1 and not exists (
       select from reviews
       where venue_id = used.venue_id and status = 'pending' and submitted_on <= used.usable_until)`,
    [today],
  );
};
