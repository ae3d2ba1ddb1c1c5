import { distanceMeters } from "@morselway/rules/geo";
import { RADIUS_KM } from "@morselway/rules/venues/vocabulary";
import * as z from "zod";
import { readCursor, toPage } from "../database/cursor.js";
import { once, queryWith } from "../database/queryWith.js";
import { chordTo, isMatch } from "./matchSql.js";
import { PUBLIC_COLUMNS, toVenue } from "./read.js";
import {
  FIVE_STARS,
  isTopRated,
  RATING_COLUMNS,
  shortcutsFor,
} from "./shortcuts.js";

const sortKey = z.tuple([z.int32(), z.number(), z.int()]);

/** SQL: what sorts before distance. It is 0 with every preference matched and, if stars count, all five. */
const shortfallOf = ({ prefer, sort }, bind) => {
  const stars = RATING_COLUMNS[sort]
    ? `${FIVE_STARS} - ${RATING_COLUMNS[sort]}`
    : "0";
  if (!prefer?.length) return stars;
  const wanted = bind(prefer);
  const mask = once(`label_mask(${wanted})`);
  return `${stars} + case
    when labels & ${mask} = ${mask} and tags @> ${wanted} then 0
    when labels & ${mask} <> 0 and tags && ${wanted} then 100 else 200 end`;
};

const readBest = ({ db, now }, query, after) =>
  queryWith(
    db,
    (bind) => `select shortfall, chord, key, ${PUBLIC_COLUMNS} from (
        select * from (
          select ${shortfallOf(query, bind)} as shortfall, ${chordTo(query, bind)} as chord, key
          from venues where ${isMatch(query, now, bind)}
            ${query.onlyTopRated ? `and ${isTopRated(query.sort)}` : ""}
          offset 0) as match
        ${after ? `where (shortfall, chord, key) > (${after.map(bind)})` : ""}
        order by shortfall, chord, key limit ${once(`${bind(query.limit + 1)}::int`)}) as best
      join venues using (key)
      order by shortfall, chord, key`,
  );

const readPage = async (context, query, after) => {
  for (const { narrowing, mostShortfall } of shortcutsFor(query, after)) {
    const rows = await readBest(context, { ...query, ...narrowing }, after);
    if (rows[query.limit]?.shortfall <= mostShortfall) return rows;
  }
  return readBest(context, query, after);
};

/** A page of venues, `{venues, next}`, for a `nearbyQuery`. It also takes `openAt`, an instant. */
export const findNearby = async (
  context,
  { radiusKm = RADIUS_KM.default, limit = 20, cursor, ...query },
) => {
  const best = await readPage(
    context,
    { ...query, radiusKm, limit },
    readCursor(cursor, sortKey),
  );
  const { rows, next } = toPage(best, limit, (last) => [
    last.shortfall,
    last.chord,
    last.key,
  ]);
  const instant = context.now();
  const venues = rows.map((row) =>
    Object.assign(toVenue(row, instant), {
      distanceMeters: Math.round(distanceMeters(query, row)),
    }),
  );
  return { venues, next };
};
