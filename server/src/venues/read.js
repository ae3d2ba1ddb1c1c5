import { Refusal } from "../errors.js";
import { utcOffsetsOf } from "./utcOffsets.js";

export const PUBLIC_COLUMNS =
  "id, lat, lng, card, external_rating, external_rating_count, app_rating, verified_count, perk";

/** A row of PUBLIC_COLUMNS as the API's venue. */
export const toVenue = (row, instant) =>
  Object.assign(row.card, {
    id: row.id,
    lat: row.lat,
    lng: row.lng,
    externalRating: row.externalRating,
    externalRatingCount: row.externalRatingCount,
    appRating: row.appRating,
    verifiedCount: row.verifiedCount,
    perk: row.perk,
    utcOffsets: utcOffsetsOf(row.card.timeZone, instant),
  });

/** In the order asked for, closed ones included. Unknown ids are left out. */
export const readVenues = async ({ db, now }, ids) => {
  const rows = await db.rows(
    {
      name: "readVenues",
      text: `select ${PUBLIC_COLUMNS} from venues where id = any($1)`,
    },
    [ids],
  );
  const byId = new Map(rows.map((row) => [row.id, toVenue(row, now())]));
  return ids.flatMap((id) => byId.get(id) ?? []);
};

export const venueNotFound = () =>
  new Refusal(404, "venue_not_found", "We can't find that place.");

export const readVenue = async (context, id) => {
  const [venue] = await readVenues(context, [id]);
  if (!venue) throw venueNotFound();
  return venue;
};
