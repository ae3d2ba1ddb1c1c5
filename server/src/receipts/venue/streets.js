import { spellings } from "@morselway/rules/fold";
import { findDates } from "../dates/findDates.js";
import { headerOf, plain, skeleton, wordsOf } from "../print.js";
import { ADDRESS_WORDS, STREET_TYPES, TILL_WORDS } from "./vocabulary.js";

const ADDRESS_LINES = 8;

const NAME_THEN_NUMBER = /^\p{L}[\p{L}\s.'-]{2,}\d{1,3}(?! ?\d|[.:%])/u;
const NUMBER_THEN_NAME = /^(no\W*)?\d{1,5}[\s,.]*\p{L}[\p{L}\s.']{6,}/u;
const POSTCODE_THEN_TOWN = /\d{5} ?\p{L}{4}/u;
const BRITISH_POSTCODE = /\b[a-z]{1,2}\d[a-z\d]? ?\d[a-z]{2}$/;
const SHAPES = [
  NAME_THEN_NUMBER,
  NUMBER_THEN_NAME,
  POSTCODE_THEN_TOWN,
  BRITISH_POSTCODE,
];

const isOneOf = (vocabulary) => (word) => vocabulary.includes(skeleton(word));
const isStreetType = isOneOf(STREET_TYPES);

const isOwnWord = (word) =>
  /\p{L}{2}/u.test(word) &&
  !isStreetType(word) &&
  !isOneOf(ADDRESS_WORDS)(word);

/** Tills shorten the rest, so "North Mill Road" is known by "mill" and the "r" after it. */
const keyOf = (street) => {
  const words = wordsOf(street);
  const [longest = street] = words
    .filter(isOwnWord)
    .sort((a, b) => b.length - a.length);
  const next = words[words.indexOf(longest) + 1] ?? "";
  return skeleton(
    longest.replace(/stra(ss|b)e$/, "str") +
      (isStreetType(next) ? next[0] : ""),
  );
};

/** The ways a receipt may spell an address's street, and its house number. */
export const parseAddress = (address) => {
  const parts = (address ?? "").replace(/^(\D{0,4}\d+\w?),/, "$1").split(",");
  const named = parts.filter((part) => wordsOf(part).some(isOwnWord));
  // A building's name may come first; the town comes last.
  const street = named.slice(0, -1).find((part) => /\d/.test(part)) ?? named[0];
  if (!street) return { keys: [], number: null };

  return {
    // The reader has no ß, and sees a B.
    keys: [street, street.replaceAll("ß", "b")].flatMap(spellings).map(keyOf),
    number: street.match(/\b\d+(?=\p{L}?(?!\p{L}|\d))/u)?.[0] ?? null,
  };
};

/** The first digits of a postcode, which tell one town from another. */
export const postalAreaOf = (text) =>
  POSTCODE_THEN_TOWN.exec(text)?.[0].slice(0, 2);

const looksLikeAnAddress = (line) => {
  const words = wordsOf(line.replace(/\d+/g, " "));
  if (/\d/.test(line) && words.some(isStreetType)) return true;
  return (
    SHAPES.some((shape) => shape.test(line)) &&
    !words.some(isOneOf(TILL_WORDS)) &&
    findDates([line]).stamped.length === 0
  );
};

/** The header lines that read like a part of an address. */
export const findAddressLines = (lines, venueName) =>
  headerOf(lines)
    .slice(0, ADDRESS_LINES)
    .filter((line) => !skeleton(line).startsWith(skeleton(venueName)))
    .map(plain)
    .filter(looksLikeAnAddress);
