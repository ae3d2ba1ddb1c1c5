import { Refusal } from "../errors.js";
import { hideReview, revokeVerification } from "../reviews/desk/moderate.js";
import { alreadyDecided, ownWork } from "../reviews/desk/refusals.js";
import { withdrawRoute } from "../routes/publishing.js";

const REVIEW_ACTIONS = { hide: hideReview, revoke: revokeVerification };

// The subject is locked before its reports, in the order that deleting it takes.
const lockSubject = async (tx, reportId) => {
  const subject = await tx.row(
    `select subject_id, review_id, route_id, coalesce(
       (select user_id from reviews where id = review_id for no key update),
       (select owner_id from routes where id = route_id for no key update)) as author_id
     from reports where id = $1`,
    [reportId],
  );
  if (subject) return subject;
  throw new Refusal(404, "no_such_report", "That report is no longer there.");
};

const closeReports = async (tx, editor, subjectId, { action, at }) => {
  const closed = await tx.rows(
    `update reports set action = $2, editor_id = $3, decided_at = $4
     where subject_id = $1 and action is null returning id`,
    [subjectId, action, editor.id, at],
  );
  return closed.map(({ id }) => id);
};

export const decideReport = (context, editor, reportId, { action, reason }) =>
  context.db.transaction(async (tx) => {
    const decision = { action, reason, at: context.now() };
    const { subjectId, reviewId, routeId, authorId } = await lockSubject(
      tx,
      reportId,
    );
    if (authorId === editor.id) throw ownWork();
    const closed = await closeReports(tx, editor, subjectId, decision);
    if (!closed.includes(reportId)) throw alreadyDecided();

    if (action === "dismiss") return;
    if (routeId && action === "withdraw")
      return withdrawRoute({ ...context, db: tx }, routeId, editor);
    if (reviewId && action in REVIEW_ACTIONS)
      return REVIEW_ACTIONS[action](tx, editor, reviewId, decision);
    throw new Refusal(
      400,
      "wrong_action",
      "A review can be hidden or revoked, and a route withdrawn.",
    );
  });
