import { sum } from "@morselway/rules/numbers";
import { normalizeInputToRgb } from "paddleocr";
import sharp from "sharp";
import { heightOf, joinIntoLines, widthOf } from "./lines.js";

const LONGEST_SIDE = 2000;
// Time and memory grow with the area searched, so a long narrow receipt keeps more of its length.
const PIXELS_SEARCHED = 750_000;
const MOST_BOXES = 300;
const SAMPLED_BOXES = 5;
const CLEARLY_UPRIGHT = 0.85;
const STRETCH = 1.8;
const CLEAR = 0.9;
const LEGIBLE = 0.6;

const findPrint = async (models, jpeg, degrees) => {
  const { data, info } = await sharp(jpeg)
    .rotate(degrees)
    .resize(LONGEST_SIDE, LONGEST_SIDE, {
      fit: "inside",
      withoutEnlargement: true,
    })
    .greyscale()
    .normalise()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const image = normalizeInputToRgb({ width, height, data });
  const scale = Math.sqrt(PIXELS_SEARCHED / (width * height));
  const longestSide = Math.round(Math.max(width, height) * scale);
  return { image, boxes: await models.findBoxes(image, longestSide) };
};

const liesSideways = ({ boxes }) =>
  sum(boxes.map(heightOf)) > sum(boxes.map(widthOf));

const isLong = (box) => widthOf(box) > 10 * heightOf(box);

/** Tills print narrow letters, and names at double height, which read better stretched. */
const readBox = async (models, image, box) => {
  const piece = await models.readBox(image, box, 1);
  if (piece.confidence >= CLEAR || isLong(box)) return piece;
  const wider = await models.readBox(image, box, STRETCH);
  return wider.confidence > piece.confidence ? wider : piece;
};

const readBoxes = async (models, image, boxes) => {
  const pieces = [];
  for (const box of boxes) pieces.push(await readBox(models, image, box));
  return pieces;
};

// Such as an advert down the margin, whose words would end up inside other lines.
const runsAcrossLines = (box) => heightOf(box) > 2 * widthOf(box);

/** Reads a few boxes: upside-down print reads with little confidence. */
const sample = async (models, { image, boxes }) => {
  const unread = boxes
    .filter((box) => !runsAcrossLines(box))
    .sort((a, b) => widthOf(b) - widthOf(a))
    .slice(0, MOST_BOXES);
  // The very longest are often rows of stars or dashes, which have no right way up.
  const sampled = unread.splice(Math.floor(unread.length / 6), SAMPLED_BOXES);
  const pieces = await readBoxes(models, image, sampled);
  const confidence =
    sum(pieces.map((piece) => piece.confidence)) / SAMPLED_BOXES;
  return { image, pieces, unread, confidence };
};

const turnUpright = async (models, jpeg) => {
  const turned = (degrees) => findPrint(models, jpeg, degrees);
  const asTaken = await turned(0);
  const sideways = liesSideways(asTaken);

  const first = await sample(models, sideways ? await turned(270) : asTaken);
  if (first.confidence >= CLEARLY_UPRIGHT) return first;
  const flipped = await sample(models, await turned(sideways ? 90 : 180));
  return flipped.confidence > first.confidence ? flipped : first;
};

/** The lines printed on a receipt, whichever way round it was photographed. */
export const readText = async (models, jpeg) => {
  const { image, pieces, unread } = await turnUpright(models, jpeg);
  const legible = [
    ...pieces,
    ...(await readBoxes(models, image, unread)),
  ].filter(({ text, confidence }) => text.trim() && confidence >= LEGIBLE);
  return { lines: joinIntoLines(legible) };
};
