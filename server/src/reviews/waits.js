import { DAYS_BETWEEN_REVIEWS } from "@morselway/rules/reviews/limits";
import { wallClock } from "@morselway/rules/venues/clock";
import { DateTime } from "luxon";
import { Refusal } from "../errors.js";

/** The day from which the diner may review the venue again, or null if they may today. */
export const findWaitEnd = async ({ db, now }, user, venue) => {
  const wait = await db.row(
    "select ends_on from review_waits where user_id = $1 and venue_id = $2 and ends_on > $3",
    [user.id, venue.id, wallClock(venue, now()).date],
  );
  return wait?.endsOn ?? null;
};

/** Starts the diner's wait at the venue, or refuses while one is running. */
export const startWait = async (tx, user, venue, today) => {
  const started = await tx.run(
    `insert into review_waits as wait (user_id, venue_id, ends_on) values ($1, $2, $3::date + $4::integer)
     on conflict (user_id, venue_id) do update set ends_on = excluded.ends_on where wait.ends_on <= $3`,
    [user.id, venue.id, today, DAYS_BETWEEN_REVIEWS],
  );
  if (started) return;

  const { endsOn } = await tx.row(
    "select ends_on from review_waits where user_id = $1 and venue_id = $2",
    [user.id, venue.id],
  );
  const day = DateTime.fromISO(endsOn, { locale: "en-GB" }).toFormat("d MMMM");
  throw new Refusal(
    429,
    "reviewed_recently",
    `You can review a place once every ${DAYS_BETWEEN_REVIEWS} days. You can review ${venue.name} again from ${day}.`,
  );
};
