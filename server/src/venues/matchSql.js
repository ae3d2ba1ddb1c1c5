import { EARTH_RADIUS_METERS } from "@morselway/rules/geo";
import { RADIUS_KM } from "@morselway/rules/venues/vocabulary";
import { isOpenAt } from "./openSql.js";
import { holdsWords } from "./searchText.js";

/** Runs the SQL that `write` returns. Its argument turns a value into a placeholder. */
export const queryWith = (db, write) => {
  const values = [];
  const text = write((value) => `$${values.push(value)}`);
  return db.rows(text, values);
};

/** SQL for a circle: its centre, the box around it, and its radius as a straight line through the earth. */
export const circleOf = ({ lat, lng, radiusKm = RADIUS_KM.default }, bind) => {
  const diameter = 2 * EARTH_RADIUS_METERS;
  const centre = `earth_point(${bind(lat)}, ${bind(lng)})`;
  const chord = `${bind(diameter * Math.sin((radiusKm * 1000) / diameter))}::float8`;
  return { centre, chord, box: `cube_enlarge(${centre}, ${chord}, 3)` };
};

/** SQL conditions for the filters: AND across groups, OR within one. */
export const filtersOf = (query, now, bind) => {
  const { cuisine, budget, atmosphere, tags, matchAll, kinds, q } = query;
  const openAt = query.openAt ?? (query.openNow && now());
  return [
    "listed",
    budget?.length && `price_level = any(${bind(budget)})`,
    kinds?.length && `kind = any(${bind(kinds)})`,
    cuisine?.length && `cuisine && ${bind(cuisine)}`,
    atmosphere?.length && `atmosphere && ${bind(atmosphere)}`,
    tags?.length && `tags ${matchAll ? "@>" : "&&"} ${bind(tags)}`,
    q && holdsWords(q, bind),
    openAt && isOpenAt(new Date(openAt), query, bind),
  ].filter(Boolean);
};

export const isInside = ({ centre, chord, box }) =>
  `point <@ ${box} and point <-> ${centre} <= ${chord}`;

/** SQL: the venue is in the query's circle and passes its filters. */
export const isMatch = (query, now, bind) =>
  [isInside(circleOf(query, bind)), ...filtersOf(query, now, bind)].join(
    " and ",
  );
