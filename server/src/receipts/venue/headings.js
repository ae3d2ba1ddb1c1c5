import { distance } from "fastest-levenshtein";
import { skeleton, unspaced } from "../print.js";
import { MENU_WORDS, TRIMMINGS, VENUE_TYPES } from "./vocabulary.js";

const LETTERS_FOR_A_SLIP = 9;
const LONGEST_HEADING = 120;
const SHORTEST_LOCALITY = 5;

const runOf = (...lists) => new RegExp(`^(?:${lists.flat().join("|")}){0,5}$`);

const PADDING = runOf(TRIMMINGS, VENUE_TYPES);
const DESCRIPTION = runOf(TRIMMINGS, VENUE_TYPES, MENU_WORDS);
// The W of "Welcome" is often misread.
const GREETING =
  /^\W*(\welcome ?to|(herzlich ?)?willkommen ?(beim?|im)|bienvenue ?(chez|au))/i;
const COMPANY_NUMBER = /(#\s*\d+|[(（][^(（]*\d[^(（]*)\W*$/;
const SHOP_NUMBER = /\d{3,}$/;
// The line under "The Rose and" or "Served by" is no name of its own.
const RUNS_ON = /(&|\b(and|und|et|by):?)\s*$/i;

export const bareHeading = (line) =>
  line
    .replace(GREETING, "")
    .replace(COMPANY_NUMBER, "")
    .replace(/\s+/g, " ")
    .trim();

/** Each header line, alone and with the next, since a long name wraps. */
export const headingsOf = (header) =>
  header
    .flatMap((line, row) =>
      RUNS_ON.test(header[row - 1] ?? "")
        ? []
        : [line, `${line} ${header[row + 1] ?? ""}`],
    )
    .map((line) => unspaced(bareHeading(line)))
    .filter((heading) => heading.length <= LONGEST_HEADING);

/** One misread letter inside a long name. At either end it makes another name: Maria, Mario. */
const spells = (printed, core) =>
  printed === core ||
  (core.length >= LETTERS_FOR_A_SLIP &&
    printed[0] === core[0] &&
    printed.slice(-1) === core.slice(-1) &&
    distance(printed, core) === 1);

/** "Café Paradise" is another place than "Paradise Grill". */
const suits = ({ types }, padding) =>
  types.length === 0 ||
  types.some((type) => padding.includes(type.slice(0, 3))) ||
  !VENUE_TYPES.some((type) => padding.includes(type));

/** Each way of cutting a heading into what stands before the name, and what after. */
const cutsAround = ({ core }, heading) => {
  const letters = skeleton(heading);
  return [...letters].flatMap((_, start) =>
    [-1, 0, 1]
      .map((slip) => start + core.length + slip)
      .filter((end) => spells(letters.slice(start, end), core))
      .map((end) => [
        letters.slice(0, start),
        skeleton(heading.slice(end).replace(SHOP_NUMBER, "")),
      ]),
  );
};

/** A branch adds its neighbourhood to the name, and its address then says the same word. */
const withoutLocality = (after, addresses) => {
  for (let start = 0; start < after.length; start += 1)
    for (let end = after.length; end >= start + SHORTEST_LOCALITY; end -= 1)
      if (
        addresses.includes(after.slice(start, end)) &&
        PADDING.test(after.slice(0, start)) &&
        PADDING.test(after.slice(end))
      )
        return after.slice(0, start) + after.slice(end);
  return after;
};

/** Whether a heading is the name, with nothing more than its kind, company form, shop number or locality. */
export const isHeadingFor = (name, heading, addresses) =>
  cutsAround(name, heading).some(([before, printedAfter]) => {
    const after = withoutLocality(printedAfter, addresses);
    // A name that doesn't say what it serves may add that: "Hartley's Burgers and Fries".
    const ending = name.describesItself ? PADDING : DESCRIPTION;
    return (
      PADDING.test(before) && ending.test(after) && suits(name, before + after)
    );
  });
