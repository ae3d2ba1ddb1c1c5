import { utcDateOf } from "@morselway/rules/venues/clock";
import { plain } from "../print.js";
import { isStamp } from "./isStamp.js";
import { monthNamed } from "./months.js";

const MONTH_FIRST = new Set("US PR GU AS VI MP FM MH PW".split(" "));
const EITHER_WAY = new Set("CA PH PA BZ".split(" "));
const YEAR_FIRST = new Set("SE LT HU JP CN KR TW MN CA".split(" "));

// The reader drops spaces, so a time may touch either end of a date. Other digits may not.
const START = String.raw`(?:(?<!\d|\d[./-])|(?<=\d:\d\d-?))`;
const END = String.raw`(?:(?![./:-]?\d)|(?=[./-]?\d\d?:\d\d))`;
const YEAR = String.raw`(?<year>20\d\d|\d\d)`;
const DAY = String.raw`(?<day>\d\d?)(?:st|nd|rd|th|er)?`;
const MONTH = String.raw`(?<name>[a-z]{3,10}?)`;
const GAP = String.raw`[^a-z\d:]`;
// "Mayo 7.27" is a dip.
const NOT_A_PRICE = String.raw`(?!\d+[.,]\d\d(?!\d| \d\d?:))`;
// The reader may lose the apostrophe of "Mar19'17", but "Mar 2019" is not the 20th.
const DAY_TO_YEAR = String.raw`(?:${GAP}{1,3}|(?=20\d\d)|(?<=\d\d)(?<!20))`;

const pattern = (source) => new RegExp(source + END, "g");

const PATTERNS = [
  pattern(
    String.raw`${START}(?<year>20\d\d)(?<sign>[./-]) ?(?<month>\d\d?)\k<sign> ?(?<day>\d\d?)`,
  ),
  pattern(String.raw`(?<year>20\d\d)年 ?(?<month>\d\d?)月 ?(?<day>\d\d?)`),
  pattern(
    String.raw`${START}(?<first>\d\d?) ?(?<sign>[./-]) ?(?<second>\d\d?) ?\k<sign> ?${YEAR}`,
  ),
  pattern(
    `${START}${DAY}${GAP}{0,2}(?:de ?)??${MONTH}${GAP}{0,3}(?:de ?)?${YEAR}`,
  ),
  pattern(
    `(?<![a-z])${MONTH}${GAP}{0,2}${NOT_A_PRICE}${DAY}${DAY_TO_YEAR}${YEAR}`,
  ),
];

const TWELVE_HOUR_CLOCK = /\d:\d\d ?[ap]\.?m/;

const dayOf = (year, month, day) => {
  const date = new Date(Date.UTC(2000 + (year % 100), month - 1, day));
  const exists =
    date.getUTCMonth() === month - 1 && date.getUTCDate() === Number(day);
  return exists ? utcDateOf(date) : null;
};

const readNumbers = ({ first, second, year }, { country, twelveHour }) => {
  const dayFirst = dayOf(year, second, first);
  const monthFirst = dayOf(year, first, second);
  if (MONTH_FIRST.has(country)) return [monthFirst ?? dayFirst];
  return [
    YEAR_FIRST.has(country) && year.length === 2 && dayOf(first, second, year),
    dayFirst ?? monthFirst,
    // A till that prints AM or PM often keeps its American order too.
    (twelveHour || EITHER_WAY.has(country)) && monthFirst,
  ];
};

const daysMeant = (parts, till) => {
  const { year, month, name, day } = parts;
  const days = parts.first
    ? readNumbers(parts, till)
    : [dayOf(year, month ?? monthNamed(name), day)];
  return [...new Set(days.filter(Boolean))];
};

/**
 * The days that a receipt's dates may mean, each date's likeliest first: `stamped` for when it was
 * printed, `mentioned` for deadlines and other small print.
 */
export const findDates = (printedLines, country) => {
  const lines = printedLines.map(plain);
  const twelveHour = lines.some((line) => TWELVE_HOUR_CLOCK.test(line));

  const [stamped, mentioned] = [[], []];
  for (const [row, line] of lines.entries())
    for (const match of PATTERNS.flatMap((each) => [...line.matchAll(each)])) {
      const before = line.slice(0, match.index);
      const after = line.slice(match.index + match[0].length);
      const days = isStamp(lines, { row, before, after }) ? stamped : mentioned;
      days.push(...daysMeant(match.groups, { country, twelveHour }));
    }
  return { stamped, mentioned };
};
