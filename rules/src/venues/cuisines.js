import { fold } from "../fold.js";
import { CUISINE_WORDS } from "./cuisineWords.js";

export const MAX_CUISINES = 8;

/** Id → label. */
export const CUISINES = Object.fromEntries(
  Object.entries(CUISINE_WORDS).map(([id, [label]]) => [id, label]),
);

// Plurals, spaces and doubled letters are where spellings differ most.
const stem = (word) =>
  fold(word)
    .replace(/[ _]/g, "")
    .replace(/(.)\1/g, "$1")
    .replace(/(restaurant|cuisine|s)$/, "");

const ID_BY_STEM = new Map(
  Object.entries(CUISINE_WORDS).flatMap(([id, [label, variants]]) =>
    [id, label, ...(variants?.split(" ") ?? [])].map((word) => [
      stem(word),
      id,
    ]),
  ),
);

const idsIn = (phrase) =>
  ID_BY_STEM.get(stem(phrase)) ??
  phrase.split(/[\s_&+-]+/).flatMap((word) => ID_BY_STEM.get(stem(word)) ?? []);

/** The cuisine ids in a source's own words: "Crepes; pizza" gives crepes and pizza. */
export const tidyCuisines = (text) =>
  [...new Set(text.split(/[;,/|]/).flatMap(idsIn))].slice(0, MAX_CUISINES);
