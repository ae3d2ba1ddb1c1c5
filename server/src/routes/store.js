import { fold } from "@morselway/rules/fold";
import { sumLegs } from "@morselway/rules/routes/legs";
import { routeTotals } from "@morselway/rules/routes/timetable";

export const WITH_AUTHOR = `select routes.*, users.display_name as author_name
  from routes left join users on users.id = routes.owner_id`;

export const findRouteById = (db, id) =>
  db.row(`${WITH_AUTHOR} where routes.id = $1`, [id]);

export const findRouteBySlug = (db, slug) =>
  db.row(`${WITH_AUTHOR} where share_slug = $1`, [slug]);

export const countRoutesOf = async (db, userId) =>
  (await db.row("select count(*) from routes where owner_id = $1", [userId]))
    .count;

// Up to ten centimetres. Routes from one venue would tie on distance, which lists page by.
const nudged = (degrees) => degrees + Math.random() * 1e-6;

/** Does a foreign key's work for stops, which are JSON. False if a purge has taken one's venue. */
const holdVenues = async (tx, stops) =>
  (await tx.run(
    "select from venues where id = any($1) order by id for key share",
    [stops.map(({ venueId }) => venueId)],
  )) === stops.length;

/** Writes `route` in place of `earlier`, which is null for a new one. False if another write came first. */
export const writeRoute = async (db, route, earlier) => {
  const { meters, seconds } = sumLegs(route.legs);
  const start = route.stops[0].venue;
  const columns = {
    id: route.id,
    owner_id: route.ownerId,
    title: route.title,
    theme: route.theme,
    district: route.district,
    folded_district: fold(route.district),
    mode: route.mode,
    visibility: route.visibility,
    share_slug: route.shareSlug,
    start_time: route.startTime,
    stops: JSON.stringify(route.stops, ["venueId", "stayMinutes"]),
    legs: JSON.stringify(route.legs),
    bypasses: JSON.stringify(route.bypasses),
    total_meters: meters,
    total_seconds: seconds,
    duration_seconds: routeTotals(route).durationSeconds,
    revision: route.revision,
    visibility_revision: route.visibilityRevision,
    last_chain_id: route.lastChainId,
    recent_saves: route.recentSaves,
    updated_at: route.updatedAt,
  };
  const values = [];
  const bind = (value) => `$${values.push(value)}`;
  const names = `(${Object.keys(columns)}, start_point)`;
  const row = `(${Object.values(columns).map(bind)},
    earth_point(${bind(nudged(start.lat))}, ${bind(nudged(start.lng))}))`;

  const statement = earlier
    ? `update routes set ${names} = ${row}
       where id = $1 and revision = ${bind(earlier.revision)}
         and owner_id is not distinct from $2 and withdrawn = ${bind(earlier.withdrawn)}`
    : `insert into routes ${names} values ${row} on conflict (id) do nothing`;
  return db.transaction(
    async (tx) =>
      (await holdVenues(tx, route.stops)) &&
      (await tx.run(statement, values)) === 1,
  );
};
