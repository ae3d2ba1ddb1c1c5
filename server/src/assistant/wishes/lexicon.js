import { wordsIn } from "@morselway/rules/fold";
import { CUISINE_WORDS } from "@morselway/rules/venues/cuisineWords";
import { distance } from "fastest-levenshtein";
import { DISHES } from "./dishes.js";
import { EVERYDAY_WORDS, PHRASES } from "./phrases.js";

const LONGEST_PHRASE = 3;
// Shorter words are one letter away from too many others: "green" and "Greek".
const SHORTEST_MISSPELLING = 6;

// Most cafés and ice cream parlours list no cuisine.
const KINDS_SERVING = {
  coffee: ["cafe"],
  tea: ["cafe"],
  cakes: ["cafe"],
  breakfast: ["cafe"],
  ice_cream: ["ice_cream"],
};

const keyOf = (words) =>
  words
    .map((word) => word.replace(/(?<=...)s$/, "").replace(/(.)\1/g, "$1"))
    .join(" ");

const entries = (phrases, term) =>
  phrases
    .trim()
    .split(/\s+/)
    .map((phrase) => [keyOf(wordsIn(phrase)), term]);

const TERMS = new Map([
  ...Object.entries(CUISINE_WORDS).flatMap(([id, [, variants = ""]]) =>
    entries(`${id} ${variants} ${DISHES[id] ?? ""}`, {
      asks: { cuisines: [id], kinds: KINDS_SERVING[id] ?? [] },
      negated: { avoid: [id] },
    }),
  ),
  ...entries(EVERYDAY_WORDS, { asks: {} }),
  ...PHRASES.flatMap(([phrases, asks, negated]) =>
    entries(phrases, { asks, negated }),
  ),
]);

const misspelt = (word) => {
  if (word.length < SHORTEST_MISSPELLING) return undefined;
  const typed = keyOf([word]);
  return TERMS.get(
    [...TERMS.keys()].find(
      (key) =>
        key[0] === typed[0] &&
        key.length >= SHORTEST_MISSPELLING &&
        distance(key, typed) === 1,
    ),
  );
};

/** Cuts words into `{text, asks, negated}`, longest phrase first. An unknown word has only `text`. */
export const termsIn = (words) => {
  if (words.length === 0) return [];
  let length = Math.min(LONGEST_PHRASE, words.length);
  while (length > 1 && !TERMS.has(keyOf(words.slice(0, length)))) length -= 1;
  const phrase = words.slice(0, length);
  const term = TERMS.get(keyOf(phrase)) ?? misspelt(phrase[0]);
  return [{ text: phrase.join(" "), ...term }, ...termsIn(words.slice(length))];
};
