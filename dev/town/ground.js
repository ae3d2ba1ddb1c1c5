import { EARTH_RADIUS_METERS, toRadians } from "@morselway/rules/geo";
import { TOWN } from "./town.js";

// The town is planned on squared paper, in `[column, row]` spots with the quay on row 0.
// Bending that paper round a bay gives uneven streets that still meet at their corners.

const CENTRE_SPOT = [0, 2];
const TILT = toRadians(14);
const METERS_PER_DEGREE = toRadians(1) * EARTH_RADIUS_METERS;

const bend = ([column, row]) => {
  const along = 108 * column + 24 * Math.sin(column * 1.3);
  const inland = 96 * row + 20 * Math.sin(row * 1.7);
  const bay = 460 * Math.exp(-((along / (760 + Math.abs(inland) / 2)) ** 2));
  const fan = 0.3 * inland * Math.tanh(along / 900);
  return {
    x:
      along +
      fan +
      70 * Math.sin(inland / 360 + along / 800) +
      13 * Math.sin(inland / 105 + along / 150),
    y:
      inland +
      bay +
      55 * Math.sin(along / 410 - inland / 560) +
      11 * Math.sin(along / 120 + inland / 135),
  };
};

const ORIGIN = bend(CENTRE_SPOT);

const toDegrees = (start, meters) =>
  Number((start + meters / METERS_PER_DEGREE).toFixed(7));

/** Where a spot of the plan lies on the earth. */
export const positionOf = (spot) => {
  const bent = bend(spot);
  const [x, y] = [bent.x - ORIGIN.x, bent.y - ORIGIN.y];
  const east = x * Math.cos(TILT) - y * Math.sin(TILT);
  const north = x * Math.sin(TILT) + y * Math.cos(TILT);
  const { lat, lng } = TOWN.centre;
  return {
    lat: toDegrees(lat, north),
    lng: toDegrees(lng, east / Math.cos(toRadians(lat))),
  };
};

export const spotBetween = (from, to, share) =>
  from.map((start, axis) => start + (to[axis] - start) * share);

/** The same line with spots close enough together to follow the bends. */
export const smooth = (spots) => [
  spots[0],
  ...spots.slice(1).flatMap((to, index) => {
    const from = spots[index];
    const steps = Math.ceil(3 * Math.hypot(to[0] - from[0], to[1] - from[1]));
    return Array.from({ length: steps }, (_, step) =>
      spotBetween(from, to, (step + 1) / steps),
    );
  }),
];
