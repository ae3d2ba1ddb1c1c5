import { distanceMeters } from "@morselway/rules/geo";
import * as z from "zod";
import { readCursor, toPage } from "../database/cursor.js";
import { PUBLIC_COLUMNS, toVenue } from "../venues/read.js";

const sortKey = z.tuple([z.number(), z.int()]);

/** Venues with a running perk, nearest first, however far away, also those that a purge took out of Discover. */
export const findNearbyPerks = async ({ db, now }, query) => {
  const after = readCursor(query.cursor, sortKey) ?? [-1, 0];
  const found = await db.rows(
    `select ${PUBLIC_COLUMNS}, key, chord from (
       select key, point <-> earth_point($1, $2) as chord from venues
       where perk is not null and status <> 'closed_for_good' and (point <-> earth_point($1, $2), key) > ($3, $4)
       order by chord fetch first ($5) rows with ties
     ) nearest join venues using (key)
     order by chord, key limit $5`,
    [query.lat, query.lng, ...after, query.limit + 1],
  );
  const { rows, next } = toPage(found, query.limit, ({ chord, key }) => [
    chord,
    key,
  ]);
  const venues = rows.map((row) => ({
    ...toVenue(row, now()),
    distanceMeters: Math.round(distanceMeters(query, row)),
  }));
  return { venues, next };
};
