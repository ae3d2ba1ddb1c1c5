import polyline from "@mapbox/polyline";
import { distanceMeters } from "../geo.js";

const POLYLINE_PRECISION = 6;

// Slower than people really move, since no street runs as the crow flies.
const STRAIGHT_METERS_PER_SECOND = { walk: 1.1, drive: 5 };

/** A straight line, for when the streets between two points aren't known. */
export const estimateLeg = (from, to, mode) => {
  const meters = Math.round(distanceMeters(from, to));
  return {
    meters,
    seconds: Math.round(meters / STRAIGHT_METERS_PER_SECOND[mode]),
    polyline: polyline.encode(
      [from, to].map(({ lat, lng }) => [lat, lng]),
      POLYLINE_PRECISION,
    ),
    estimated: true,
    steps: [],
  };
};

/** The leg's path as `{lat, lng}` points. */
export const legPoints = (leg) =>
  polyline
    .decode(leg.polyline, POLYLINE_PRECISION)
    .map(([lat, lng]) => ({ lat, lng }));

export const sumLegs = (legs) => ({
  meters: legs.reduce((sum, leg) => sum + leg.meters, 0),
  seconds: legs.reduce((sum, leg) => sum + leg.seconds, 0),
});
