import {
  distanceMeters,
  EARTH_RADIUS_METERS,
  toRadians,
} from "@morselway/rules/geo";

// The earth is cut into rows about 9 km high, and each row into as many squares as fit.
// An area is `{root, path}`: such a square, then a digit for each quarter taken of it.

const ROWS = 2250;
const ROW_DEGREES = 180 / ROWS;
// About 9 m across. More than a full search in less than that is one address.
const DEEPEST = 10;

const columnsIn = (row) =>
  Math.ceil(2 * ROWS * Math.cos(toRadians((row + 0.5) * ROW_DEGREES - 90)));

const stepsOver = (from, to, step) => {
  const first = Math.floor(from / step);
  return Array.from(
    { length: Math.floor(to / step) - first + 1 },
    (_, index) => first + index,
  );
};

/** The smallest `{lat, lng, radiusMeters}` that covers an area. */
export const circleAround = ({ root, path }) => {
  const [row, column] = root.split(":").map(Number);
  let [north, east, size] = [row, column, 1];
  for (const quarter of path) {
    size /= 2;
    north += Math.floor(quarter / 2) * size;
    east += (quarter % 2) * size;
  }
  const at = (up, across) => ({
    lat: (north + up * size) * ROW_DEGREES - 90,
    lng: ((east + across * size) * 360) / columnsIn(row) - 180,
  });
  const centre = at(0.5, 0.5);
  const corners = [at(0, 0), at(1, 0)].map((corner) =>
    distanceMeters(centre, corner),
  );
  return { ...centre, radiusMeters: Math.ceil(Math.max(...corners)) };
};

export const touches = (area, circle) => {
  const around = circleAround(area);
  return (
    distanceMeters(around, circle) <= around.radiusMeters + circle.radiusMeters
  );
};

/** The whole squares that cover a circle between them. */
export const rootsUnder = (circle) => {
  const { lat, lng, radiusMeters } = circle;
  const reach = radiusMeters / EARTH_RADIUS_METERS / toRadians(1);
  const narrowing = Math.cos(toRadians(Math.min(90, Math.abs(lat) + reach)));
  const across = Math.min(180, reach / narrowing);
  const roots = stepsOver(lat + 90 - reach, lat + 90 + reach, ROW_DEGREES)
    .filter((row) => row >= 0 && row < ROWS)
    .flatMap((row) => {
      const columns = columnsIn(row);
      return stepsOver(
        lng + 180 - across,
        lng + 180 + across,
        360 / columns,
      ).map((column) => `${row}:${(column + columns) % columns}`);
    });
  return [...new Set(roots)]
    .map((root) => ({ root, path: "" }))
    .filter((area) => touches(area, circle));
};

/** An area's four quarters, or none when it is too small to split. */
export const quartersOf = ({ root, path }) =>
  path.length < DEEPEST
    ? [0, 1, 2, 3].map((quarter) => ({ root, path: path + quarter }))
    : [];
