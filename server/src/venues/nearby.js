import { distanceMeters } from "@morselway/rules/geo";
import { RADIUS_KM } from "@morselway/rules/venues/vocabulary";
import * as z from "zod";
import { readCursor, toPage } from "../database/cursor.js";
import { chordTo, isMatch } from "./matchSql.js";
import { once, queryWith } from "./queryWith.js";
import { PUBLIC_COLUMNS, toVenue } from "./read.js";

const RATING_COLUMNS = {
  appRating: "app_rating",
  externalRating: "external_rating",
};

const INNER_CIRCLES_KM = [0.16, 0.65, 2.5];

const sortKey = z.tuple([z.number(), z.number(), z.int()]);

/** SQL: what sorts before distance. It is 0 with every preference matched and, if stars count, all five. */
const shortfallOf = ({ prefer, sort }, bind) => {
  const stars = RATING_COLUMNS[sort]
    ? `5 - coalesce(${RATING_COLUMNS[sort]}, 0)`
    : "0::float8";
  if (!prefer?.length) return stars;
  const wanted = bind(prefer);
  return `${stars} + case when labels & ${once(`label_mask(${wanted})`)} = 0 then 20
    when tags @> ${wanted} then 0 when tags && ${wanted} then 10 else 20 end`;
};

const readBest = ({ db, now }, query, after) =>
  queryWith(
    db,
    (bind) => `select shortfall, chord, key, ${PUBLIC_COLUMNS} from (
        select * from (
          select ${shortfallOf(query, bind)} as shortfall, ${chordTo(query, bind)} as chord, key
          from venues where ${isMatch(query, now, bind)} offset 0) as match
        ${after ? `where (shortfall, chord, key) > (${after.map(bind)})` : ""}
        order by shortfall, chord, key limit ${once(`${bind(query.limit + 1)}::int`)}) as best
      join venues using (key)
      order by shortfall, chord, key`,
  );

// In a crowded place a small circle often holds a full page that nothing further out could beat.
const readOutwards = async (context, query, after) => {
  const [shortfall, chord] = after ?? [0, 0];
  const isWorthTrying = (km) =>
    !RATING_COLUMNS[query.sort] &&
    shortfall === 0 &&
    chord < km * 1000 &&
    km * 3 <= query.radiusKm;
  for (const radiusKm of INNER_CIRCLES_KM.filter(isWorthTrying)) {
    const rows = await readBest(context, { ...query, radiusKm }, after);
    if (rows[query.limit]?.shortfall === 0) return rows;
  }
  return readBest(context, query, after);
};

/** A page of venues, `{venues, next}`, for a `nearbyQuery`. It also takes `openAt`, an instant. */
export const findNearby = async (
  context,
  { radiusKm = RADIUS_KM.default, limit = 20, cursor, ...query },
) => {
  const best = await readOutwards(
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
  const venues = rows.map(({ shortfall, chord, key, ...row }) =>
    Object.assign(toVenue(row, instant), {
      distanceMeters: Math.round(distanceMeters(query, row)),
    }),
  );
  return { venues, next };
};
