import { spellings } from "@morselway/rules/fold";
import { headerOf, isPriced, skeleton, wordsOf } from "../print.js";
import { bareHeading, headingsOf, isHeadingFor } from "./headings.js";
import {
  MENU_WORDS,
  TILL_WORDS,
  TRIMMINGS,
  VENUE_TYPES,
} from "./vocabulary.js";

const SHORTEST_NAME = 5;
// Further down, one word on a line is more often a waiter or a town.
const LINES_FOR_ONE_WORD = 4;

const PADDING_WORDS = [...TRIMMINGS, ...VENUE_TYPES];
const EVERYDAY_WORDS = [...PADDING_WORDS, ...TILL_WORDS, ...MENU_WORDS];

const isMadeOf = (vocabulary, name) =>
  wordsOf(name).every(
    (word) => vocabulary.includes(skeleton(word)) || /^\d+$/.test(word),
  );

const couldBeAName = (text) =>
  skeleton(text).length > 1 &&
  !isMadeOf([...PADDING_WORDS, ...TILL_WORDS], text);

const wordedHeader = (lines) =>
  headerOf(lines).filter((line) => /\p{L}.*\p{L}/u.test(line));

/** The core of "The Anchor Bar & Grill Ltd" is "anchor". */
const describe = (name) => {
  const words = wordsOf(name).map(skeleton);
  const isOwn = (word) => !PADDING_WORDS.includes(word);
  const own = words.slice(
    words.findIndex(isOwn),
    words.findLastIndex(isOwn) + 1,
  );
  return {
    core: (own.length > 0 ? own : words).join(""),
    types: words.filter((word) => VENUE_TYPES.includes(word)),
    describesItself: words.some(
      (word) => VENUE_TYPES.includes(word) || MENU_WORDS.includes(word),
    ),
    oneWord: own.length === 1,
    generic: isMadeOf(EVERYDAY_WORDS, name),
  };
};

const matchName = (name, lines, whereabouts) => {
  const header = wordedHeader(lines);
  const printedAddresses = header
    .filter((line) => /\d/.test(line))
    .map(skeleton)
    .filter((line) => !line.includes(name.core));
  const addresses = [whereabouts, ...printedAddresses].join(" ");
  const headingsIn = (rows) =>
    headingsOf(rows).filter((heading) =>
      isHeadingFor(name, heading, addresses),
    );

  const headings = headingsIn(header);
  if (name.generic) return headings.length > 0 ? "weak" : null;
  if (
    headings.some((heading) =>
      name.types.some((type) => skeleton(heading).includes(type)),
    )
  )
    return "sure";

  const isLong = name.core.length >= SHORTEST_NAME;
  // Every receipt in Berlin says "Berlin", so that alone is not Café Berlin.
  const isInAddress = whereabouts.includes(name.core);
  const top = name.oneWord
    ? headingsIn(header.slice(0, LINES_FOR_ONE_WORD))
    : headings;
  if (isLong && !isInAddress && top.length > 0) return "sure";

  // A neighbour's receipt has the same street, and may have the name as a dish.
  const searched = (isLong ? lines : header).filter((line) =>
    isInAddress ? !/\d/.test(line) : !isPriced(line),
  );
  return skeleton(searched.join(" ")).includes(name.core) ? "weak" : null;
};

/** A test of whether a name is all of the receipt's first line. */
export const opensWith = (lines) => {
  const opening = skeleton(bareHeading(wordedHeader(lines)[0] ?? ""));
  return (name) => skeleton(name) === opening && couldBeAName(name);
};

/**
 * "sure" when a whole header line is one of the venue's names and could be nothing else; "weak"
 * when the name is short or common, or stands among other words; otherwise null.
 */
export const matchNames = (
  { name, receiptNames = [], address, district, city },
  lines,
) => {
  // A name that an editor saved may be short or common, as long as the receipt opens with it.
  if (receiptNames.some(opensWith(lines))) return "sure";

  const whereabouts = skeleton([address, district, city].join(" "));
  const matches = [name, ...receiptNames.map(bareHeading)]
    .flatMap(spellings)
    .map(describe)
    .filter(({ core }) => core)
    .map((each) => matchName(each, lines, whereabouts));
  return ["sure", "weak"].find((match) => matches.includes(match)) ?? null;
};

/** The header line likeliest to be the venue's name, for an editor to confirm. */
export const findPrintedName = (venue, lines) => {
  const { core } = describe(venue.name);
  const candidates = wordedHeader(lines)
    .map(bareHeading)
    .filter(
      (line) => couldBeAName(line) && !/[:：@]|\d.*\d.*\d|www/i.test(line),
    );
  return (
    candidates.find((line) => skeleton(line).includes(core)) ??
    candidates[0] ??
    null
  );
};
