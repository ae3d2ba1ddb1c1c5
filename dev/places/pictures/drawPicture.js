import { crc32 } from "node:zlib";
import { html as svg } from "@morselway/server/http/markup";
import sharp from "sharp";
import { createRandom, range } from "../../town/random.js";
import { MEALS } from "./meals.js";
import { at, bar } from "./shapes.js";
import { shopfront } from "./shopfront.js";
import { TREATS } from "./treats.js";

const DISHES = { ...MEALS, ...TREATS };
const TABLES = [
  "#2F7F79",
  "#D99A5B",
  "#33477A",
  "#E7B7A3",
  "#8FB8A0",
  "#A9573F",
  "#E9C46A",
  "#7FA9CC",
];
const GOES_WITH = {
  coffee: "tart",
  tart: "coffee",
  eggs: "coffee",
  gelato: "coffee",
  cocktail: "mezze",
  salad: "mezze",
};

const laidTable = (main, side, random) => [
  bar(900, 600, random.pick(TABLES), 0),
  range(-2, 2).map((plank) => at(0, plank * 124, bar(900, 3, "#00000014", 0))),
  at(
    -200,
    130,
    [
      bar(380, 380, "#FBF6EC", 8),
      [-160, -146, 146, 160].map((x) => at(x, 0, bar(5, 380, "#D9573F88"))),
    ],
    { turn: random.between(10, 35) },
  ),
  at(372, -178, DISHES[side](random), { scale: 0.6 }),
  at(-372, -196, DISHES[main](random), { scale: 0.52, turn: 120 }),
  at(
    352,
    186,
    DISHES[[main, side].includes("coffee") ? "coffee" : "cocktail"](random),
    { scale: 0.38 },
  ),
  at(0, 0, DISHES[main](random), { turn: random.between(-25, 25) }),
];

const sideOf = (dish) => GOES_WITH[dish] ?? "salad";

export const SCENES = {
  dish: ({ dish }, random) => laidTable(dish, sideOf(dish), random),
  front: shopfront,
  side: ({ dish }, random) => laidTable(sideOf(dish), dish, random),
};

/** One of a venue's SCENES as a JPEG, the same every time. */
export const drawPicture = (venue, scene, width) => {
  const parts = SCENES[scene](venue, createRandom(crc32(venue.name + scene)));
  const picture = svg`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${Math.round(width / 1.5)}" viewBox="-450 -300 900 600" preserveAspectRatio="none">${parts}</svg>`;
  return sharp(Buffer.from(picture)).jpeg({ quality: 95 }).toBuffer();
};
