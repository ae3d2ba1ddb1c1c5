import { publicName } from "@morselway/rules/accounts/user";
import * as z from "zod";
import { readCursor, toPage } from "../database/cursor.js";

const readAverages = (db, venue) =>
  db.row(
    `select round(food::numeric / reviews, 1) as food,
       round(service::numeric / reviews, 1) as service,
       round(value::numeric / reviews, 1) as value
     from star_totals where venue_id = $1 and reviews > 0`,
    [venue.id],
  );

/** Blocking an author hides their words from `reader`. Their stars still count. */
export const listVenueReviews = async (
  db,
  venue,
  reader,
  { cursor, limit },
) => {
  const { rows, next } = toPage(
    await db.rows(
      `select reviews.*, users.display_name,
         to_char(least(receipt_date, submitted_on), 'YYYY-MM') as visited_in
       from reviews join users on users.id = reviews.user_id
       where venue_id = $1 and counts and ($3::bigint is null or number < $3)
         and not exists (select from blocks where blocks.user_id = $2 and blocked_id = reviews.user_id)
       order by number desc limit $4`,
      [venue.id, reader?.id, readCursor(cursor, z.int()), limit + 1],
    ),
    limit,
    (row) => row.number,
  );
  return {
    reviews: rows.map((row) => ({
      ...row,
      authorName: publicName(row.displayName),
      mine: row.userId === reader?.id,
    })),
    // Averages would give away a rating that has too few reviews to be shown.
    averages: venue.appRating === null ? null : await readAverages(db, venue),
    next,
  };
};
