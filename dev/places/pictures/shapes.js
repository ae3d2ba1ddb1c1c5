import { html as svg } from "@morselway/server/http/markup";
import { range } from "../../town/random.js";

// Everything is drawn around its own origin, then put in place with `at`.

export const at = (x, y, parts, { turn = 0, scale = 1 } = {}) =>
  svg`<g transform="translate(${x} ${y}) rotate(${turn}) scale(${scale})">${parts}</g>`;

export const oval = (width, height, fill) =>
  svg`<ellipse rx="${width}" ry="${height}" fill="${fill}"/>`;

export const disc = (radius, fill) => oval(radius, radius, fill);

export const bar = (width, height, fill, corner = 4) =>
  svg`<rect x="${-width / 2}" y="${-height / 2}" width="${width}" height="${height}" rx="${corner}" fill="${fill}"/>`;

export const shape = (path, fill) => svg`<path d="${path}" fill="${fill}"/>`;

export const line = (path, colour, width) =>
  svg`<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round"/>`;

export const SHADE = "#1B10302B";

export const plate = (radius, rim = "#FFFFFF", well = "#F4F1EA") => [
  at(9, 13, disc(radius + 2, SHADE)),
  disc(radius, rim),
  disc(radius * 0.84, well),
];

export const leaf = (fill = "#3F9B4F") => [
  shape("M-24 0Q-2 -22 24 0Q-2 22 -24 0", fill),
  line("M-18 0H14", "#FFFFFF55", 2),
];

/** `count` of a thing, evenly round a circle and facing outwards. */
export const ring = (count, radius, draw) =>
  range(0, count - 1).map((index) =>
    at(0, 0, at(radius, 0, draw(index)), { turn: (360 * index) / count }),
  );

export const citrus = (peel, flesh) => [
  disc(34, peel),
  disc(30, "#FFFBEA"),
  ring(8, 3, () => shape("M0 0L23 -9Q26 0 23 9Z", flesh)),
];

const GOLDEN_ANGLE = 2.39996;

/** `count` of a thing, strewn over a circle without clumping. */
export const strew = (random, count, radius, draw) => {
  const start = random.between(0, 7);
  return range(1, count).map((index) => {
    const reach = radius * Math.sqrt((index - 0.5) / count);
    const angle = start + index * GOLDEN_ANGLE + random.between(-0.2, 0.2);
    return at(reach * Math.cos(angle), reach * Math.sin(angle), draw(index), {
      turn: random.between(0, 360),
      scale: random.between(0.85, 1.15),
    });
  });
};
