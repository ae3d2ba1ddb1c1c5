import { MAX_FAVOURITES } from "@morselway/rules/accounts/favourites";
import { Refusal } from "../errors.js";
import { readVenue, readVenues } from "../venues/read.js";
import { lockUser } from "./users.js";

/** Newest first, closed places included. */
export const listFavourites = async (context, userId) => {
  const rows = await context.db.rows(
    "select venue_id, created_at from favourites where user_id = $1 order by created_at desc, venue_id",
    [userId],
  );
  const byVenueId = new Map(rows.map((row) => [row.venueId, row]));
  const venues = await readVenues(context, [...byVenueId.keys()]);
  return venues.map((venue) => ({ ...byVenueId.get(venue.id), venue }));
};

export const addFavourite = async (context, userId, venueId) => {
  await readVenue(context, venueId);
  await context.db.transaction(async (tx) => {
    await lockUser(tx, userId);
    const others = await tx.row(
      "select count(*) from favourites where user_id = $1 and venue_id <> $2",
      [userId, venueId],
    );
    if (others.count >= MAX_FAVOURITES) {
      throw new Refusal(
        400,
        "too_many_favourites",
        `You can keep ${MAX_FAVOURITES} favourites. Remove one to make room.`,
      );
    }
    await tx.run(
      "insert into favourites (user_id, venue_id, created_at) values ($1, $2, $3) on conflict do nothing",
      [userId, venueId, context.now()],
    );
  });
};

export const removeFavourite = (db, userId, venueId) =>
  db.run("delete from favourites where user_id = $1 and venue_id = $2", [
    userId,
    venueId,
  ]);
