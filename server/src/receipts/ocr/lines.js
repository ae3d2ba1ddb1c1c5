const sideOf = (from, to) => Math.hypot(to.x - from.x, to.y - from.y);

export const widthOf = ({ points }) => sideOf(points[0], points[1]);

export const heightOf = ({ points }) => sideOf(points[0], points[3]);

const slopeOf = ({ points: [left, right] }) =>
  Math.atan2(right.y - left.y, right.x - left.x);

/** How far the print is tilted, going by the longer half of its boxes. */
const tiltOf = (boxes) => {
  const slopes = boxes
    .toSorted((a, b) => widthOf(b) - widthOf(a))
    .slice(0, Math.ceil(boxes.length / 2))
    .map(slopeOf)
    .sort((a, b) => a - b);
  return slopes[Math.floor(slopes.length / 2)];
};

const straighten = ({ text, box }, tilt) => {
  const x = (box.points[0].x + box.points[2].x) / 2;
  const y = (box.points[0].y + box.points[2].y) / 2;
  return {
    text,
    height: heightOf(box),
    x: x * Math.cos(tilt) + y * Math.sin(tilt),
    y: y * Math.cos(tilt) - x * Math.sin(tilt),
  };
};

const areLevel = (a, b) =>
  Math.abs(a.y - b.y) < 0.45 * Math.min(a.height, b.height);

/** Joins boxes of text into the receipt's lines, top to bottom. Two spaces part its columns. */
export const joinIntoLines = (pieces) => {
  const tilt = tiltOf(pieces.map(({ box }) => box));
  const topFirst = pieces
    .map((piece) => straighten(piece, tilt))
    .sort((a, b) => a.y - b.y);

  const rows = [];
  for (const piece of topFirst) {
    const row = rows.at(-1);
    if (row && areLevel(row[0], piece)) row.push(piece);
    else rows.push([piece]);
  }
  return rows.map((row) =>
    row
      .sort((a, b) => a.x - b.x)
      .map(({ text }) => text.trim())
      .join("  "),
  );
};
