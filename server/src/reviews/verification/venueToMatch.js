import { fold } from "@morselway/rules/fold";
import { queryWith } from "../../database/queryWith.js";
import {
  LIKENESS,
  nameLikeness,
  tellingWordOf,
} from "../../venues/nameLikeness.js";
import { holdsWords } from "../../venues/searchText.js";

const BRANCH_REACH_METERS = 25_000;
const NEIGHBOUR_METERS = 300;
// A large city has thousands of places with a word like "pizza".
const MOST_COMPARED = 500;

const findConfusable = (db, venue) =>
  queryWith(db, (bind) => {
    const here = `earth_point(${bind(venue.lat)}, ${bind(venue.lng)})`;
    return `select name, address, phone, same_company
      from venues, lateral (
        select tax_number = ${bind(venue.taxNumber)} or receipt_names && ${bind(venue.receiptNames)} as same_company
      ) as company
      where listed and id <> ${bind(venue.id)} and point <@ cube_enlarge(${here}, ${BRANCH_REACH_METERS}, 3)
        and (same_company or point <-> ${here} <= ${NEIGHBOUR_METERS} or ${holdsWords(tellingWordOf(venue.name), bind)})
      order by (same_company or ${holdsWords(venue.name, bind)}) is not true, point <-> ${here}
      limit ${MOST_COMPARED}`;
  });

/** What a receipt is matched against: the venue, and the others whose receipts could pass for its own. */
export const readVenueToMatch = async ({ db }, venueId) => {
  const venue = await db.row(
    "select id, name, receipt_names, tax_number, address, district, city, phone, country, lat, lng from venues where id = $1",
    [venueId],
  );
  const isBranch = ({ name, sameCompany }) =>
    sameCompany ||
    nameLikeness(name, venue.name) >= LIKENESS.sameButForKind ||
    fold(name).startsWith(`${fold(venue.name)} `);
  const neighbours = await findConfusable(db, venue);
  return { ...venue, neighbours, otherBranches: neighbours.filter(isBranch) };
};
