import { DAYS_BETWEEN_REVIEWS } from "@morselway/rules/reviews/limits";
import { DateTime } from "luxon";
import * as z from "zod";
import { readCursor, toPage } from "../database/cursor.js";
import { Refusal } from "../errors.js";

const OWN_REVIEWS = `
  select reviews.*, venues.name as venue_name, venues.time_zone,
    reviews.status = 'pending' and receipts.holds is not null as with_moderators
  from reviews
  join venues on venues.id = reviews.venue_id
  left join receipts on receipts.review_id = reviews.id
  where reviews.user_id = $1`;

const noSuchReview = () =>
  new Refusal(404, "no_such_review", "That review is no longer there.");

// After the wait its author may write a new review, and reviving this one would make two.
const isWithinWait = ({ createdAt, timeZone }, now) =>
  now <
  DateTime.fromJSDate(createdAt, { zone: timeZone })
    .plus({ days: DAYS_BETWEEN_REVIEWS })
    .startOf("day");

const toOwnReview = (row, now) => ({
  ...row,
  takesBetterPhoto: row.status === "rejected" && isWithinWait(row, now),
  createdAt: row.createdAt.toISOString(),
});

export const readOwnReview = async ({ db, now }, user, id) => {
  const row = await db.row(`${OWN_REVIEWS} and reviews.id = $2`, [user.id, id]);
  if (!row) throw noSuchReview();
  return toOwnReview(row, now());
};

export const findLatestOwnReview = async ({ db, now }, user, venue) => {
  const row = await db.row(
    `${OWN_REVIEWS} and reviews.venue_id = $2 order by reviews.number desc limit 1`,
    [user.id, venue.id],
  );
  return row && toOwnReview(row, now());
};

export const listOwnReviews = async ({ db, now }, user, { cursor, limit }) => {
  const { rows, next } = toPage(
    await db.rows(
      `${OWN_REVIEWS} and ($2::bigint is null or reviews.number < $2)
       order by reviews.number desc limit $3`,
      [user.id, readCursor(cursor, z.int()), limit + 1],
    ),
    limit,
    (row) => row.number,
  );
  return { reviews: rows.map((row) => toOwnReview(row, now())), next };
};

export const deleteOwnReview = async ({ db }, user, id) => {
  const deleted = await db.run(
    "delete from reviews where id = $1 and user_id = $2",
    [id, user.id],
  );
  if (!deleted) throw noSuchReview();
};
