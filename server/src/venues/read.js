import { Refusal } from "../errors.js";
import { utcOffsetsOf } from "./utcOffsets.js";

export const PUBLIC_COLUMNS = `id, name, lat, lng, kind, status, address, district, city, country,
  cuisine, price_level, atmosphere, tags, only_diet, confirmed_by_diners, external_rating,
  external_rating_count, external_source, app_rating, verified_count, opening_hours, time_zone,
  photo_refs, photo_credits, credits, phone, website, perk, fetched_at`;

/** A row of PUBLIC_COLUMNS as the API's venue. */
export const toVenue = (row, instant) => ({
  ...row,
  utcOffsets: utcOffsetsOf(row.timeZone, instant),
  fetchedAt: row.fetchedAt.toISOString(),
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
