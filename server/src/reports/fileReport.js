import { DAY_SECONDS } from "@morselway/rules/venues/clock";
import { spend } from "../system/rateLimit.js";
import { findOtherAuthor } from "./subjects.js";

const REPORTS = {
  name: "reports",
  max: 30,
  seconds: DAY_SECONDS,
  message: "You have sent a lot of reports today. Try again tomorrow.",
};

/** Reporting the same thing again replaces the diner's earlier report. */
export const fileReport = async (context, user, report) => {
  await findOtherAuthor(context.db, user, report);
  await spend(context, REPORTS, user.id);
  await context.db.run(
    `insert into reports (reporter_id, review_id, route_id, reason, note, created_at)
     values ($1, $2, $3, $4, $5, $6)
     on conflict (subject_id, reporter_id) where action is null
     do update set reason = excluded.reason, note = excluded.note`,
    [
      user.id,
      report.reviewId,
      report.routeId,
      report.reason,
      report.note,
      context.now(),
    ],
  );
};
