import { toRadians } from "@morselway/rules/geo";
import Flatbush from "flatbush";

export const TILE_POINTS = 256;

/** The width of the whole world at a zoom, in screen points. */
export const worldPoints = (zoom) => TILE_POINTS * 2 ** zoom;

/** Web Mercator, with the world from 0 to 1 each way. */
export const project = (lat, lng) => [
  lng / 360 + 0.5,
  0.5 - Math.asinh(Math.tan(toRadians(lat))) / (2 * Math.PI),
];

export const boxAround = (points) =>
  points.reduce(
    ([left, top, right, bottom], [x, y]) => [
      Math.min(left, x),
      Math.min(top, y),
      Math.max(right, x),
      Math.max(bottom, y),
    ],
    [Infinity, Infinity, -Infinity, -Infinity],
  );

/** A function that gives the items whose `box` touches a box. */
export const indexByBox = (items) => {
  if (items.length === 0) return () => [];
  const index = new Flatbush(items.length);
  for (const { box } of items) index.add(...box);
  index.finish();
  return (box) => index.search(...box).map((found) => items[found]);
};

/** Joins lines that share an end, as the parts of a lake's shore or of one street do. */
export const joinLines = (lines) => {
  const loose = [...lines];
  const joined = [];
  while (loose.length > 0) {
    let line = loose.pop();
    for (let ends = 0; ends < 2;) {
      const end = line.at(-1);
      const found = loose.findIndex(
        (other) => other[0] === end || other.at(-1) === end,
      );
      if (found < 0) {
        line = line.toReversed();
        ends += 1;
      } else {
        const [next] = loose.splice(found, 1);
        line = line.concat(
          (next[0] === end ? next : next.toReversed()).slice(1),
        );
      }
    }
    joined.push(line);
  }
  return joined;
};
