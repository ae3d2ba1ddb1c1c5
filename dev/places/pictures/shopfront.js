import { html as svg } from "@morselway/server/http/markup";
import { range } from "../../town/random.js";
import { at, bar, disc, leaf, line, SHADE, shape, strew } from "./shapes.js";

const PAINTS = ["#1F5C57", "#26386B", "#8C2F39", "#35603A", "#3B3350"];
const WALLS = ["#F3DDC2", "#E8C4B8", "#CFE0DD", "#F4E7B8"];
const LAMPLIGHT = "#FFD98E";

const pane = (paint) => [
  bar(190, 190, LAMPLIGHT),
  at(0, -30, [
    disc(36, "#FFF1C9"),
    line("M0 -70V-16", paint, 3),
    shape("M-22 2A22 22 0 0 1 22 2Z", paint),
  ]),
  line(
    "M-36 48H36M0 48V92M-72 30V92M-72 68H-48V92M72 30V92M72 68H48V92",
    "#A5672F",
    6,
  ),
];

const shrub = (random) => [
  line("M0 0V-90", "#6B4A2F", 7),
  shape("M-30 -20H30L22 36H-22Z", "#C4643B"),
  at(0, -112, [
    disc(42, "#2E7D46"),
    strew(random, 16, 36, () => leaf("#55A852")),
  ]),
];

const awning = (paint) =>
  range(0, 14).map((stripe) =>
    at(
      -300 + stripe * 40,
      0,
      shape("M0 0H40V48A20 20 0 0 1 0 48Z", stripe % 2 ? "#FFF8EC" : paint),
    ),
  );

export const shopfront = ({ name }, random) => {
  const paint = random.pick(PAINTS);
  return [
    bar(900, 600, random.pick(WALLS), 0),
    [-200, 0, 200].map((x) =>
      at(x, -280, [
        bar(110, 130, "#FFFFFF"),
        bar(92, 112, "#9DBBD3"),
        bar(6, 112, "#FFFFFF"),
      ]),
    ),
    at(0, 265, bar(900, 90, "#B9B6BD", 0)),
    at(8, 28, bar(590, 392, SHADE)),
    at(0, 22, bar(590, 400, paint)),
    [-176, 176].map((x) => at(x, 60, pane(paint))),
    at(0, 92, [
      bar(116, 256, "#00000044"),
      at(0, -36, bar(80, 140, LAMPLIGHT)),
      at(40, 52, disc(6, "#F2C14E")),
    ]),
    at(0, -92, awning(random.pick(["#D9573F", "#E3A23B", "#3B97A6"]))),
    svg`<text y="-120" text-anchor="middle" font-family="Georgia, serif" font-weight="700" font-size="${Math.min(42, 780 / name.length)}" fill="#FBE9BF">${name}</text>`,
    [-352, 352].map((x) => at(x, 206, shrub(random))),
  ];
};
