import { distance } from "fastest-levenshtein";
import { amountsIn, skeleton, wordsOf } from "../print.js";
import {
  anyRunOf,
  COMMON_WORDS,
  TRIMMINGS,
  VENUE_TYPES,
} from "./vocabulary.js";

const HEADER_LINES = 10;
const SHORTEST_NAME = 5;
const LETTERS_PER_SLIP = 12;
const LONGEST_PADDING = 24;

const PADDING = new RegExp(`^${anyRunOf(TRIMMINGS, VENUE_TYPES)}$`);
const EVERYDAY_WORDS = new Set([...TRIMMINGS, ...VENUE_TYPES, ...COMMON_WORDS]);
const GREETING = /^\W*(welcome ?to|willkommen ?(bei|im)|bienvenue ?(chez|au))/i;
const SHOP_NUMBER = /(#\s*\d+|\d{3,}|[(（][^(（]*\d[^(（]*)\W*$/;

/** The lines above the first price, where a till prints whose it is. */
export const headerOf = (lines) => {
  const top = lines.slice(0, HEADER_LINES);
  const firstPrice = top.findIndex((line) => amountsIn(line).length > 0);
  return firstPrice < 0 ? top : top.slice(0, firstPrice);
};

/** Each header line, alone and with the next, since a long name wraps. */
const headingsOf = (header) =>
  header
    .flatMap((line, row) => [line, `${line} ${header[row + 1] ?? ""}`])
    .flatMap((line) => [
      line,
      line.replace(GREETING, "").replace(SHOP_NUMBER, ""),
    ])
    .map(skeleton);

const describe = (name) => {
  const words = wordsOf(name).map(skeleton);
  const isOwn = (word) =>
    !TRIMMINGS.includes(word) && !VENUE_TYPES.includes(word);
  const own = words.slice(
    words.findIndex(isOwn),
    words.findLastIndex(isOwn) + 1,
  );
  return {
    whole: words.join(""),
    core: (own.length > 0 ? own : words).join(""),
    types: words.filter((word) => VENUE_TYPES.includes(word)),
    generic:
      words.every((word) => EVERYDAY_WORDS.has(word)) || !/\p{L}/u.test(name),
  };
};

/** "Café Paradise" is another place than "Paradise Grill". */
const suits = ({ types }, padding) =>
  types.length === 0 ||
  types.some((type) => padding.includes(type.slice(0, 3))) ||
  !VENUE_TYPES.some((type) => padding.includes(type));

const isHeading = (name, heading) => {
  const { length } = name.core;
  const slips = Math.floor(length / LETTERS_PER_SLIP);
  const cuts = Array.from(
    { length: Math.min(heading.length, LONGEST_PADDING) },
    (_, cut) => cut,
  );
  const befores = cuts
    .map((cut) => heading.slice(0, cut))
    .filter((text) => PADDING.test(text));
  const afters = cuts
    .map((cut) => heading.slice(heading.length - cut))
    .filter((text) => PADDING.test(text));

  return befores.some((before) =>
    afters.some(
      (after) =>
        distance(
          heading.slice(before.length, heading.length - after.length),
          name.core,
        ) <= slips && suits(name, before + after),
    ),
  );
};

const matchName = (name, header, lines) => {
  const headings = headingsOf(header).filter((heading) =>
    isHeading(name, heading),
  );
  if (name.generic) return headings.length > 0 ? "weak" : null;

  const isLong = name.core.length >= SHORTEST_NAME;
  const inFull =
    name.types.length > 0 &&
    headings.some((heading) => heading.includes(name.whole));
  if (headings.length > 0 && (isLong || inFull)) return "sure";
  return skeleton((isLong ? lines : header).join(" ")).includes(name.core)
    ? "weak"
    : null;
};

/**
 * "sure" when a whole header line is one of the names and could be nothing else; "weak" when
 * the name is short or common, or stands among other words; otherwise null.
 */
export const matchNames = (names, lines) => {
  const header = headerOf(lines);
  const matches = names
    .map(describe)
    .filter(({ core }) => core)
    .map((name) => matchName(name, header, lines));
  return ["sure", "weak"].find((match) => matches.includes(match)) ?? null;
};

/** The first header line that would do as a name, for an editor to confirm. */
export const findPrintedName = (lines) =>
  headerOf(lines)
    .map((line) =>
      line
        .replace(GREETING, "")
        .replace(SHOP_NUMBER, "")
        .replace(/\s+/g, " ")
        .trim(),
    )
    .find(
      (line) =>
        !/[:：@]|\d.*\d.*\d|www/i.test(line) &&
        matchNames([line], lines) === "sure",
    ) ?? null;
