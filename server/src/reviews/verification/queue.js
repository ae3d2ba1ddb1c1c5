import { addJob } from "../../jobs/addJob.js";

// Longer than the reader is ever given for one receipt.
const ABANDONED_AFTER_MINUTES = 3;

export const queueVerification = (db, receiptId) =>
  addJob(
    db,
    "verifyReceipt",
    { receiptId },
    { key: `verifyReceipt:${receiptId}` },
  );

/** The job queue would hold a killed worker's receipt for four hours. */
export const sweepUnreadReceipts = async ({ db, now }) => {
  const abandoned = await db.rows(
    `select id from receipts
     where decided_at is null and holds is null
       and coalesce(attempted_at, submitted_at) < $1::timestamptz - make_interval(mins => $2)
     order by submitted_at limit 100`,
    [now(), ABANDONED_AFTER_MINUTES],
  );
  for (const { id } of abandoned) await queueVerification(db, id);
};
