import { distanceMeters } from "@morselway/rules/geo";
import * as z from "zod";
import { readCursor, toPage } from "../database/cursor.js";
import { circleOf, filtersOf, isInside, queryWith } from "./matchSql.js";
import { PUBLIC_COLUMNS, toVenue } from "./read.js";

const RATING_COLUMNS = {
  appRating: "app_rating",
  externalRating: "external_rating",
};

const sortKey = z.tuple([z.int().min(0).max(2), z.number().min(0), z.int()]);

/** All preferences matched, some matched, the rest. */
const tiersFor = (prefer) => {
  if (prefer.length === 0) return [() => "true"];
  const all = (bind) => `tags @> ${bind(prefer)}`;
  const any = (bind) => `tags && ${bind(prefer)}`;
  const some = (bind) => `${any(bind)} and not ${all(bind)}`;
  const none = (bind) => `not ${any(bind)}`;
  return prefer.length === 1 ? [all, none] : [all, some, none];
};

/** Every sort is "nearest first" in some index: see `rated_point` in the migration. */
const orderOf = ({ sort, q }, circle) => {
  const { centre, chord, box } = circle;
  const rating = RATING_COLUMNS[sort];
  if (!rating) return { rank: `point <-> ${centre}`, inside: isInside(circle) };

  const rated = `rated_point(point, ${rating})`;
  const rank = `${rated} <-> ${centre}`;
  // Only the distance index holds the words, and "+ 0" keeps a search off the others.
  if (q) return { rank: `(${rank}) + 0`, inside: isInside(circle) };
  return {
    rank,
    inside: `${rated} <@ cube(${box}, 0, 'infinity') and point <-> ${centre} <= ${chord}`,
  };
};

const readTier = ({ db, now }, query, { isInTier, after, count }) =>
  queryWith(db, (bind) => {
    const { rank, inside } = orderOf(query, circleOf(query, bind));
    const conditions = [inside, isInTier(bind), ...filtersOf(query, now, bind)];
    if (after) conditions.push(`(${rank}, key) > (${after.map(bind)})`);
    const limit = bind(count);
    return `select rank, key, ${PUBLIC_COLUMNS}
      from (select key, ${rank} as rank from venues where ${conditions.join(" and ")}
            order by rank fetch first ${limit} rows with ties) as page
      join venues using (key)
      order by rank, key limit ${limit}`;
  });

/** A page of venues, `{venues, next}`, for a `nearbyQuery`. It also takes `openAt`, an instant. */
export const findNearby = async (context, query) => {
  const { prefer = [], limit = 20, cursor } = query;
  const [firstTier, ...position] = readCursor(cursor, sortKey) ?? [0];
  const tiers = tiersFor([...new Set(prefer)]);

  const found = [];
  for (
    let tier = firstTier;
    tier < tiers.length && found.length <= limit;
    tier += 1
  ) {
    const rows = await readTier(context, query, {
      isInTier: tiers[tier],
      after: cursor && tier === firstTier ? position : null,
      count: limit + 1 - found.length,
    });
    found.push(
      ...rows.map(({ rank, key, ...row }) => ({
        row,
        sortKey: [tier, rank, key],
      })),
    );
  }

  const { rows, next } = toPage(found, limit, (last) => last.sortKey);
  const instant = context.now();
  const venues = rows.map(({ row }) => ({
    ...toVenue(row, instant),
    distanceMeters: Math.round(distanceMeters(query, row)),
  }));
  return { venues, next };
};
