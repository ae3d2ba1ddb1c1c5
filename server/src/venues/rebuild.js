import { buildVenue } from "./buildVenue.js";
import { saveVenues } from "./saveVenues.js";

const DISTRICT_REACH_METERS = 3000;

const CITY_REACH_METERS = 15_000;

const withWhereabouts = async (db, venues) => {
  const nearest = await db.rows(
    `select place.id, cities.name as city, cities.country,
       (select name from districts
        where kind = 'district' and point <@ cube_enlarge(here, $4, 3) and point <-> here <= reach_meters
        order by point <-> here limit 1) as district
     from unnest($1::text[], $2::float8[], $3::float8[]) as place (id, lat, lng),
       earth_point(place.lat, place.lng) as here,
       lateral (select city_id from districts where point <@ cube_enlarge(here, $5, 3)
                order by point <-> here limit 1) as near
     join cities on cities.id = near.city_id`,
    [
      ...["id", "lat", "lng"].map((field) =>
        venues.map((venue) => venue[field]),
      ),
      DISTRICT_REACH_METERS,
      CITY_REACH_METERS,
    ],
  );
  const byId = new Map(nearest.map((row) => [row.id, row]));
  return venues.map((venue) => {
    const {
      district = null,
      city = null,
      country = null,
    } = byId.get(venue.id) ?? {};
    return {
      ...venue,
      district: venue.district ?? district,
      city: venue.city ?? city,
      country: venue.country ?? country,
    };
  });
};

/** Builds these venues anew from their stored facts. Call it in the transaction that changed them. */
export const rebuildVenues = async (tx, ids) => {
  // Locked before the facts are read, so that of two writers the second sees both changes.
  const standing = await tx.rows(
    `select id, name, lat, lng, kind, country, status, fetched_at
     from venues where id = any($1) order by id for no key update`,
    [ids],
  );
  const said = await tx.rows(
    `select venue_id as id, jsonb_object_agg(source, facts) as sources,
       coalesce(max(recorded_at) filter (where source = 'provider'), max(recorded_at)) as fetched_at
     from venue_facts where venue_id = any($1) group by venue_id`,
    [ids],
  );
  const [standingById, saidById] = [standing, said].map(
    (rows) => new Map(rows.map((row) => [row.id, row])),
  );
  const venues = [...new Set(ids)].map((id) => {
    const { sources = {}, fetchedAt } =
      saidById.get(id) ?? standingById.get(id);
    return { id, fetchedAt, ...buildVenue(sources, standingById.get(id)) };
  });
  await saveVenues(tx, await withWhereabouts(tx, venues));
};
