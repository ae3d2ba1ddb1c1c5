import { judgeReceipt } from "../../receipts/judge.js";
import { lockForDecision, settleReview } from "./settle.js";
import { findTrustHolds } from "./trustHolds.js";
import { markAsUsed } from "./usedReceipts.js";
import { readVenueToMatch } from "./venueToMatch.js";

const MAX_ATTEMPTS = 3;

// Counted before reading, so that a photo that kills its worker also runs out of attempts.
const startAttempt = ({ db, now }, receiptId) =>
  db.row(
    `update receipts set attempts = attempts + 1, attempted_at = $2
     from reviews where reviews.id = review_id and receipts.id = $1 and holds is null
     returning image, attempts, venue_id, submitted_on`,
    [receiptId, now()],
  );

const readAndJudge = async (
  context,
  { image, attempts, venueId, submittedOn },
) => {
  if (attempts > MAX_ATTEMPTS) return { holds: ["reading_failed"] };
  const reading = await context.receiptReader.read(image);
  const venue = await readVenueToMatch(context, venueId);
  return { reading, ...judgeReceipt({ reading, venue, submittedOn }) };
};

/** Reads a receipt, then verifies its review or leaves it to the moderators. Safe to run twice. */
export const verifyReceipt = async (context, { receiptId }) => {
  const attempt = await startAttempt(context, receiptId);
  if (!attempt) return;
  const judgement = await readAndJudge(context, attempt);

  await context.db.transaction(async (tx) => {
    const stored = await lockForDecision(tx, receiptId);
    if (!stored || stored.holds) return;
    const receipt = { ...stored, ...judgement };
    const holds = [...judgement.holds, ...(await findTrustHolds(tx, receipt))];

    await tx.run(
      "update receipts set reading = $2, holds = $3, printed_name = $4, printed_tax_number = $5 where id = $1",
      [
        receiptId,
        receipt.reading,
        holds,
        receipt.printedName,
        receipt.printedTaxNumber,
      ],
    );
    await tx.run("update reviews set receipt_date = $2 where id = $1", [
      receipt.reviewId,
      receipt.receiptDate,
    ]);
    if (holds.length > 0) return;

    await markAsUsed(tx, receipt);
    await settleReview(tx, receipt.reviewId, {
      status: "verified",
      at: context.now(),
    });
  });
};
