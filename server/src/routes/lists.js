import { fold } from "@morselway/rules/fold";
import { EARTH_RADIUS_METERS } from "@morselway/rules/geo";
import * as z from "zod";
import { readCursor, toPage } from "../database/cursor.js";
import { authorOf, toRoutes } from "./read.js";
import { WITH_AUTHOR } from "./store.js";

const ROUTES_SAMPLED_FOR_DISTRICTS = 500;

// Straight through the earth, which orders places as the way round it does.
const CHORD = "start_point <-> earth_point($1, $2)";

const SHELVES = {
  curated: "visibility = 'community' and curated",
  community: "visibility = 'community' and not curated",
};

const fromShelf = (tab) => `from routes where ${SHELVES[tab]}
  and (curated or owner_id not in (select blocked_id from blocks where user_id = $3))`;

const toCard = ({ chord, updatedAt, ...card }) => ({
  ...card,
  authorName: authorOf(card),
  stopCount: card.stopNames.length,
  updatedAt: updatedAt.toISOString(),
  distanceMeters: Math.round(
    2 *
      EARTH_RADIUS_METERS *
      Math.asin(Math.min(1, chord / 2 / EARTH_RADIUS_METERS)),
  ),
});

/** Curated or community routes, by the distance to their first stop. */
export const listNearest = async (
  { db },
  user,
  { tab, lat, lng, district, limit, cursor },
) => {
  const found = await db.rows(
    `select page.*,
       (select display_name from users where users.id = owner_id) as author_name,
       array(
         select (select name from venues where venues.id = stop ->> 'venueId')
         from jsonb_array_elements(stops) with ordinality as listed (stop, place) order by place
       ) as stop_names
     from (
       select id, owner_id, curated, title, theme, district, mode, visibility, stops, total_meters,
         total_seconds, duration_seconds, updated_at, ${CHORD} as chord
       ${fromShelf(tab)} and ($4 = '' or folded_district = $4) and ${CHORD} > $5
       order by chord limit $6
     ) page order by chord`,
    [
      lat,
      lng,
      user?.id,
      fold(district),
      readCursor(cursor, z.number()) ?? -1,
      limit + 1,
    ],
  );
  const { rows, next } = toPage(found, limit, ({ chord }) => chord);
  return { routes: rows.map(toCard), next };
};

/** The districts that the nearest routes are in, nearest first, each in its most common spelling. */
export const listDistricts = async ({ db }, user, { tab, lat, lng }) => {
  const rows = await db.rows(
    `select mode() within group (order by district) as name
     from (
       select district, folded_district, ${CHORD} as chord ${fromShelf(tab)}
       order by chord limit ${ROUTES_SAMPLED_FOR_DISTRICTS}
     ) nearest group by folded_district order by min(chord) limit 30`,
    [lat, lng, user?.id],
  );
  return { districts: rows.map(({ name }) => name) };
};

const ownSortKey = z.tuple([z.int().min(0).max(1e14), z.guid()]);

/** The user's own routes in full, last changed first, so that all of them read offline. */
export const listOwn = async (context, user, { limit, cursor }) => {
  const [before, id] = readCursor(cursor, ownSortKey) ?? [];
  const found = await context.db.rows(
    `${WITH_AUTHOR}
     where owner_id = $1 and ($3::uuid is null or (routes.updated_at, routes.id) < ($2, $3))
     order by routes.updated_at desc, routes.id desc limit $4`,
    [user.id, id && new Date(before), id, limit + 1],
  );
  const { rows, next } = toPage(found, limit, (row) => [
    row.updatedAt.getTime(),
    row.id,
  ]);
  return { routes: await toRoutes(context, user, rows), next };
};
