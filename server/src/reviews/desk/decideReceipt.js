import { Refusal } from "../../errors.js";
import { TRUST_HOLDS } from "../verification/holds.js";
import { lockForDecision, settleReview } from "../verification/settle.js";
import { markAsUsed, wasAlreadyUsed } from "../verification/usedReceipts.js";
import { recordDecision } from "./moderate.js";
import { alreadyDecided, noSuchReceipt, ownWork } from "./refusals.js";
import { teachVenue } from "./teachVenue.js";

const lockUndecided = async (tx, editor, receiptId) => {
  const receipt = await lockForDecision(tx, receiptId);
  if (!receipt?.holds) throw noSuchReceipt();
  if (receipt.decidedAt) throw alreadyDecided();
  if (receipt.userId === editor.id) throw ownWork();
  return receipt;
};

/** A copy may have been verified while this one waited, which the editor hasn't been shown. */
const holdIfUsedSince = async (tx, receipt) => {
  const usedSince =
    receipt.reading &&
    !receipt.holds.includes("already_used") &&
    (await wasAlreadyUsed(tx, receipt));
  if (usedSince) {
    await tx.run(
      "update receipts set holds = holds || '{already_used}' where id = $1",
      [receipt.id],
    );
  }
  return usedSince;
};

const verify = async (context, editor, receiptId, decision) => {
  const verified = await context.db.transaction(async (tx) => {
    const receipt = await lockUndecided(tx, editor, receiptId);
    if (await holdIfUsedSince(tx, receipt)) return false;

    if (receipt.reading) await markAsUsed(tx, receipt);
    await teachVenue({ ...context, db: tx }, receipt.venueId, decision);
    await settleReview(tx, receipt.reviewId, {
      status: "verified",
      at: decision.at,
    });
    await recordDecision(tx, editor, receipt.reviewId, decision);
    return true;
  });
  if (verified) return;
  throw new Refusal(
    409,
    "used_since",
    "This receipt has since verified another review. Look again before you decide.",
  );
};

const reject = ({ db }, editor, receiptId, decision) =>
  db.transaction(async (tx) => {
    const { reviewId, holds } = await lockUndecided(tx, editor, receiptId);
    const doubted = holds.some((hold) => hold in TRUST_HOLDS);
    await settleReview(tx, reviewId, {
      ...decision,
      status: "rejected",
      doubted,
    });
    await recordDecision(tx, editor, reviewId, decision);
  });

const ACTIONS = { verify, reject };

/** The first decision wins. */
export const decideReceipt = (context, editor, receiptId, decision) =>
  ACTIONS[decision.action](context, editor, receiptId, {
    ...decision,
    at: context.now(),
  });
