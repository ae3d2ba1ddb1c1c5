/**
 * The receipt with its review, or null if it is gone. Decisions take turns until the
 * transaction ends, so that two copies of one receipt can't each miss the other.
 */
export const lockForDecision = async (tx, receiptId) => {
  await tx.run("select pg_advisory_xact_lock(hashtext('receipt decisions'))");
  return tx.row(
    `select receipts.id, review_id, reading, holds, decided_at,
       venue_id, user_id, doubted, receipt_date, submitted_on, created_at
     from receipts join reviews on reviews.id = review_id
     where receipts.id = $1 for no key update of reviews`,
    [receiptId],
  );
};

/** Gives a review its final status, which starts the countdown to its receipt's deletion. */
export const settleReview = async (
  tx,
  reviewId,
  { status, reason, doubted = false, at },
) => {
  await tx.run(
    "update reviews set status = $2, reject_reason = $3, doubted = $4 where id = $1",
    [reviewId, status, reason, doubted],
  );
  await tx.run(
    "update receipts set decided_at = $2 where review_id = $1 and decided_at is null",
    [reviewId, at],
  );
};
