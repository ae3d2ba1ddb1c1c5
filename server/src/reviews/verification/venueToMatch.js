import { fold } from "@morselway/rules/fold";

const BRANCH_REACH_METERS = 25_000;

/** What a receipt is matched against: the venue, and its namesakes in and around town. */
export const readVenueToMatch = async ({ db }, venueId) => {
  const venue = await db.row(
    "select name, receipt_names, tax_number, address, district, city, phone, country, lat, lng from venues where id = $1",
    [venueId],
  );
  const name = fold(venue.name);
  const alike = await db.rows(
    `select name, address, phone from venues
     where listed and point <@ cube_enlarge(earth_point($2, $3), $4, 3)
       and strpos(search_text, $5) > 0 and id <> $1`,
    [venueId, venue.lat, venue.lng, BRANCH_REACH_METERS, name],
  );
  return {
    ...venue,
    otherBranches: alike.filter((other) => fold(other.name) === name),
  };
};
