import { fold } from "@morselway/rules/fold";

const BRANCH_REACH_METERS = 25_000;

/** What a receipt is matched against: the venue, and others in and around town with its name or its company. */
export const readVenueToMatch = async ({ db }, venueId) => {
  const venue = await db.row(
    "select name, receipt_names, tax_number, address, district, city, phone, country, lat, lng from venues where id = $1",
    [venueId],
  );
  const name = fold(venue.name);
  const alike = await db.rows(
    `select name, address, phone, same_company
     from venues, lateral (select tax_number = $6 or receipt_names && $7 as same_company) as company
     where listed and point <@ cube_enlarge(earth_point($2, $3), $4, 3)
       and (same_company or strpos(search_text, $5) > 0) and id <> $1`,
    [
      venueId,
      venue.lat,
      venue.lng,
      BRANCH_REACH_METERS,
      name,
      venue.taxNumber,
      venue.receiptNames,
    ],
  );
  return {
    ...venue,
    otherBranches: alike.filter(
      (other) => other.sameCompany || fold(other.name) === name,
    ),
  };
};
