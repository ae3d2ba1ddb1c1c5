import { publicName } from "@morselway/rules/accounts/user";
import * as z from "zod";
import { readCursor, toPage } from "../database/cursor.js";

const OLDEST_OPEN_REPORTS = `
  select report.id, report.number, report.created_at, review_id, route_id,
    users.id as author_id, users.display_name, routes.title, routes.district,
    reviews.venue_id, venues.name as venue_name, food, service, value, text, reviews.tags,
    (select json_agg(json_build_object('reason', reason, 'note', note) order by number)
     from reports where subject_id = report.subject_id and action is null) as complaints
  from reports as report
  left join reviews on reviews.id = review_id
  left join venues on venues.id = reviews.venue_id
  left join routes on routes.id = route_id
  left join users on users.id = coalesce(reviews.user_id, routes.owner_id)
  where action is null and report.number > $1 and not exists (
    select from reports where subject_id = report.subject_id and action is null and number < report.number)
  order by report.number limit $2`;

export const listReportedSubjects = async (db, editor, { cursor, limit }) => {
  const { rows, next } = toPage(
    await db.rows(OLDEST_OPEN_REPORTS, [
      readCursor(cursor, z.int()) ?? 0,
      limit + 1,
    ]),
    limit,
    (row) => row.number,
  );
  const reports = rows.map((row) => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
    authorName: publicName(row.displayName),
    mine: row.authorId === editor.id,
    review: row.reviewId && { ...row, id: row.reviewId },
    route: row.routeId && { ...row, id: row.routeId },
  }));
  return { reports, next };
};

export const countReportedSubjects = async (db) =>
  (
    await db.row(
      "select count(distinct subject_id) from reports where action is null",
    )
  ).count;
