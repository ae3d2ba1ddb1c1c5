import { settleReview } from "../verification/settle.js";

export const recordDecision = (tx, editor, reviewId, { action, reason, at }) =>
  tx.run(
    "insert into review_decisions (review_id, editor_id, action, reason, decided_at) values ($1, $2, $3, $4, $5)",
    [reviewId, editor.id, action, reason, at],
  );

/** The visit was real, but the review leaves the venue's page and its rating. */
export const hideReview = async (tx, editor, reviewId, decision) => {
  await tx.run("update reviews set hidden_reason = $2 where id = $1", [
    reviewId,
    decision.reason,
  ]);
  await recordDecision(tx, editor, reviewId, decision);
};

export const revokeVerification = async (tx, editor, reviewId, decision) => {
  await settleReview(tx, reviewId, {
    ...decision,
    status: "rejected",
    doubted: true,
  });
  await recordDecision(tx, editor, reviewId, decision);
};
