import { boxAround, indexByBox, joinLines, worldPoints } from "./geometry.js";

const STYLES = {
  town: { colour: "districtName", size: 15, weight: 700, letterWidth: 9 },
  district: {
    colour: "districtName",
    size: 10.5,
    weight: 700,
    letterWidth: 8.5,
    spacing: 1.2,
  },
  park: { colour: "parkName", size: 9.5, weight: 500, letterWidth: 5.5 },
  street: { colour: "streetName", size: 9, weight: 500, letterWidth: 5.2 },
};

const CLEARANCE = 14;
const STRAIGHT_ENOUGH = 0.99;

const gap = ([x1, y1], [x2, y2]) => Math.hypot(x2 - x1, y2 - y1);
const middle = ([x1, y1], [x2, y2]) => [(x1 + x2) / 2, (y1 + y2) / 2];

const placeLabels = ({ tags: { place, name }, point }, zoom) => {
  if (/^(city|town|village)$/.test(place) && zoom < 13)
    return [{ text: name, style: STYLES.town, point }];
  if (/^(suburb|quarter|neighbourhood)$/.test(place) && zoom >= 13 && zoom < 17)
    return [{ text: name.toUpperCase(), style: STYLES.district, point }];
  return [];
};

const parkLabels = ({ tags, box }, zoom) =>
  tags.leisure === "park" && tags.name && zoom >= 15
    ? [
        {
          text: tags.name,
          style: STYLES.park,
          point: middle(box, box.slice(2)),
        },
      ]
    : [];

/** The name, on each stretch of the line that is straight for long enough, well spaced. */
const labelsAlong = (line, text, zoom) => {
  const needed = (text.length * STYLES.street.letterWidth) / worldPoints(zoom);
  const labels = [];
  let [start, walked] = [0, 0];
  for (let end = 1; end < line.length; end += 1) {
    walked += gap(line[end - 1], line[end]);
    if (walked < needed) continue;
    const [from, to] = [line[start], line[end]];
    const point = middle(from, to);
    const isSpaced = labels.every(
      (label) => gap(label.point, point) > 4 * needed,
    );
    if (isSpaced && gap(from, to) > walked * STRAIGHT_ENOUGH) {
      const angle = Math.atan((to[1] - from[1]) / (to[0] - from[0]));
      labels.push({ text, style: STYLES.street, point, angle });
    }
    [start, walked] = [end, 0];
  }
  return labels;
};

const streetLabels = (shapes, zoom) => {
  const streets = new Map();
  shapes
    .filter(
      ({ tags, layer }) =>
        tags.highway && tags.name && zoom >= Math.max(14, layer.fromZoom + 3),
    )
    .sort((a, b) => b.layer.meters - a.layer.meters)
    .forEach(({ tags: { name }, lines }) =>
      streets.set(name, [...(streets.get(name) ?? []), ...lines]),
    );
  return [...streets].flatMap(([name, lines]) =>
    joinLines(lines).flatMap((line) => labelsAlong(line, name, zoom)),
  );
};

const withBox = ({ angle = 0, ...label }, zoom) => {
  const half = (label.text.length * label.style.letterWidth) / 2;
  const [across, down] = [Math.cos(angle), Math.sin(angle)].map(
    (share) => (Math.abs(share) * half + CLEARANCE) / worldPoints(zoom),
  );
  const [x, y] = label.point;
  return {
    ...label,
    angle,
    box: boxAround([
      [x - across, y - down],
      [x + across, y + down],
    ]),
  };
};

const withoutOverlaps = (labels) => {
  const touching = indexByBox(labels);
  const kept = new Set();
  for (const label of labels) {
    if (!touching(label.box).some((other) => kept.has(other))) kept.add(label);
  }
  return [...kept];
};

/** Labels are placed once a zoom for the whole map, so that neighbouring tiles agree on them. */
export const createLabels = (places, shapes) => {
  const byZoom = [];
  const placeAll = (zoom) =>
    withoutOverlaps(
      [
        ...places.flatMap((place) => placeLabels(place, zoom)),
        ...shapes.flatMap((shape) => parkLabels(shape, zoom)),
        ...streetLabels(shapes, zoom),
      ].map((label) => withBox(label, zoom)),
    );
  return (box, zoom) => (byZoom[zoom] ??= indexByBox(placeAll(zoom)))(box);
};
