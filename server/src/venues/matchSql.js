import { EARTH_RADIUS_METERS, toRadians } from "@morselway/rules/geo";
import { once } from "../database/queryWith.js";
import { isOpenAt } from "./openSql.js";
import { holdsWords } from "./searchText.js";

// As in the `band` column.
const BANDS_PER_DEGREE = 400;

// As `diet_rank` gives them.
const DIET_RANKS = { vegetarian: 1, vegan: 2 };

export const KM_PER_DEGREE = toRadians(EARTH_RADIUS_METERS) / 1000;

const isInBox = ({ lat, lng, radiusKm }, bind) => {
  const reach = radiusKm / KM_PER_DEGREE;
  const [first, last] = [lat - reach, lat + reach].map((edge) =>
    Math.floor(edge * BANDS_PER_DEGREE),
  );
  const bands = Array.from(
    { length: last - first + 1 },
    (_, index) => first + index,
  );

  const spread =
    Math.asin(Math.sin(toRadians(reach)) / Math.cos(toRadians(lat))) /
    toRadians(1);
  // A circle over a pole or the antimeridian takes its bands whole.
  const [west, east] =
    Math.abs(lng) + spread < 180 ? [lng - spread, lng + spread] : [-180, 180];
  return `band = any(${once(`${bind(bands)}::int[]`)}::int[])
    and lng between ${once(`${bind(west)}::float8`)} and ${once(`${bind(east)}::float8`)}`;
};

/** SQL: meters to a point in a straight line through the earth, which orders as distance on it does. */
export const chordTo = ({ lat, lng }, bind) =>
  `(point <-> ${once(`earth_point(${bind(lat)}, ${bind(lng)})`)})`;

export const isInside = (circle, bind) => {
  const diameter = 2 * EARTH_RADIUS_METERS;
  const chord = diameter * Math.sin((circle.radiusKm * 1000) / diameter);
  return `${chordTo(circle, bind)} <= ${bind(chord)}`;
};

// Looser than the filters, but the index tests ranges by itself, which is several times quicker.
const rangesOf = ({ budget, cuisine, tags }, bind) => {
  const [least, most] = [Math.min, Math.max].map(
    (pick) => (numbers) => once(`${bind(pick(...numbers))}::smallint`),
  );
  const initials = cuisine?.map((id) => id.charCodeAt(0));
  const diets = tags?.map((tag) => DIET_RANKS[tag] ?? 0);
  return [
    budget?.length && `price_key between ${least(budget)} and ${most(budget)}`,
    initials?.length &&
      `cuisine_from <= ${most(initials)} and cuisine_before > ${least(initials)}`,
    diets?.length && `diet_rank(tags) >= ${least(diets)}`,
  ];
};

/** SQL: the venue is in the query's circle and passes its filters: AND across groups, OR within one. */
export const isMatch = (query, now, bind) => {
  const { budget, matchAll, kinds, q } = query;
  const openAt = query.openAt ?? (query.openNow && now());
  const groups = ["cuisine", "tags", "atmosphere"]
    .filter((group) => query[group]?.length)
    .map((group) => [group, bind(query[group])]);

  const cheapestFirst = [
    ...groups.map(
      ([, wanted]) => `labels & ${once(`label_mask(${wanted})`)} <> 0`,
    ),
    budget?.length && `price_key = any(${bind(budget)})`,
    isInside(query, bind),
    kinds?.length && `kind = any(${bind(kinds)})`,
    ...groups.map(
      ([group, wanted]) =>
        `${group} ${matchAll && group === "tags" ? "@>" : "&&"} ${wanted}`,
    ),
    q && holdsWords(q, bind),
    openAt && isOpenAt(new Date(openAt), query, bind),
  ];
  return [
    !query.withClosed && "listed",
    isInBox(query, bind),
    ...rangesOf(query, bind),
    // As one expression, the planner keeps their order.
    `(${cheapestFirst.filter(Boolean).join(" and ")}) is true`,
  ]
    .filter(Boolean)
    .join(" and ");
};
