import { circleAround, rootsUnder } from "./grid.js";
import { staleBefore } from "./settings.js";

const IN_CIRCLE = `root = any($1) and not is_split
  and point <-> earth_point($2, $3) <= radius_meters + $4`;

const IS_DUE = "held_until <= $5 and (fetched_at is null or fetched_at < $6)";

const circleValues = (circle) => [
  rootsUnder(circle).map(({ root }) => root),
  circle.lat,
  circle.lng,
  circle.radiusMeters,
];

/** Adds the `{root, path, firstWantedAt}` areas that aren't there yet. */
export const addAreas = (db, areas) =>
  db.run(
    `insert into place_areas (root, path, point, radius_meters, first_wanted_at)
     select root, path, earth_point(lat, lng), "radiusMeters", "firstWantedAt"
     from json_to_recordset($1) as area
       (root text, path text, lat float8, lng float8, "radiusMeters" float8, "firstWantedAt" timestamptz)
     order by root, path
     on conflict do nothing`,
    [JSON.stringify(areas.map((area) => ({ ...area, ...circleAround(area) })))],
  );

export const markWanted = async ({ db, now }, circle) => {
  await addAreas(db, rootsUnder(circle));
  await db.run(
    `update place_areas set first_wanted_at = $5
     where (root, path) in (
       select root, path from place_areas where ${IN_CIRCLE} and first_wanted_at is null
       order by root, path for update)`,
    [...circleValues(circle), now()],
  );
};

/** Whether any of a circle is due, and since when its latest never-fetched part has been wanted. */
export const surveyAreas = (context, circle) =>
  context.db.row(
    `select bool_or(${IS_DUE}) as is_due,
       max(first_wanted_at) filter (where fetched_at is null) as awaited_since
     from place_areas where ${IN_CIRCLE}`,
    [...circleValues(circle), context.now(), staleBefore(context)],
  );

/** Takes a circle's nearest due areas, which no other worker then gets. */
export const claimAreas = (context, circle, limit) =>
  context.db.rows(
    `with due as materialized (
       select root, path from place_areas where ${IN_CIRCLE} and ${IS_DUE}
       order by point <-> earth_point($2, $3) limit $7 for update skip locked)
     update place_areas as area set held_until = $5::timestamptz + interval '2 minutes'
     from due where (area.root, area.path) = (due.root, due.path)
     returning area.root, area.path, first_wanted_at, fetched_at`,
    [...circleValues(circle), context.now(), staleBefore(context), limit],
  );

export const releaseArea = (db, { root, path }) =>
  db.run(
    "update place_areas set held_until = default where root = $1 and path = $2",
    [root, path],
  );

export const markFetched = (db, { root, path }, { fetchedAt, isSplit }) =>
  db.run(
    "update place_areas set fetched_at = $3, is_split = $4 where root = $1 and path = $2",
    [root, path, fetchedAt, isSplit],
  );
