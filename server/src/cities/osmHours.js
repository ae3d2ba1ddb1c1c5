import {
  addDays,
  DAY_MINUTES,
  utcDateOf,
  weekdayOf,
  WEEKDAYS,
} from "@morselway/rules/venues/clock";
import OpeningHours from "opening_hours";

// Dated hours are worked out this far ahead, and again when a quarter of that has passed.
const WEEKS_AHEAD = 16;
// They have to fit in an index row, so hours that differ every day get fewer weeks.
const FEWEST_WEEKS = 4;
const MAX_RANGES = 120;

const FOLLOWS_THE_SUN = /sunrise|sunset|dawn|dusk/i;

// The library knows no clock but the process's, and prints the errors that it also throws.
// Nothing else runs before both are put back.
const quietlyInZone = (timeZone, work) => {
  const [processZone, printError] = [process.env.TZ, console.error];
  process.env.TZ = timeZone;
  console.error = () => {};
  try {
    return work();
  } finally {
    console.error = printError;
    if (processZone === undefined) delete process.env.TZ;
    else process.env.TZ = processZone;
  }
};

const midnightOf = (date) => new Date(`${date}T00:00`);

const minutesOf = (time) => time.getHours() * 60 + time.getMinutes();

const rangesOn = (intervals, date) => {
  const [start, end] = [date, addDays(date, 1)].map(midnightOf);
  return intervals
    .filter(
      ([from, to]) =>
        from.getTime() < end.getTime() && to.getTime() > start.getTime(),
    )
    .map(([from, to, isUnknown, comment]) => ({
      from: from <= start ? 0 : minutesOf(from),
      to: to >= end ? DAY_MINUTES : minutesOf(to),
      ...(isUnknown && {
        doubt: /open end/i.test(comment) ? "open_end" : "unknown",
      }),
    }))
    .filter(({ from, to }) => from < to)
    .reduce((ranges, range) => {
      const last = ranges.at(-1);
      const carriesOn = last?.to === range.from && last.doubt === range.doubt;
      return carriesOn
        ? ranges.with(-1, { ...last, to: range.to })
        : [...ranges, range];
    }, []);
};

const commonest = (texts) => {
  const count = (text) => texts.filter((other) => other === text).length;
  return texts.reduce((best, text) =>
    count(text) > count(best) ? text : best,
  );
};

const expand = (
  text,
  { lat, lng, country, region },
  today,
  weeks = WEEKS_AHEAD,
) => {
  const rules = new OpeningHours(
    text,
    {
      lat: String(lat),
      lon: String(lng),
      address: { country_code: country.toLowerCase(), state: region },
    },
    { locale: "en" },
  );
  const isStable = rules.isWeekStable();
  const dates = Array.from({ length: 7 * (isStable ? 1 : weeks) }, (_, day) =>
    addDays(today, day - 2),
  );
  const intervals = rules.getOpenIntervals(
    midnightOf(dates[0]),
    midnightOf(addDays(dates.at(-1), 1)),
  );
  const days = dates.map((date) => ({
    date,
    weekday: weekdayOf(date),
    json: JSON.stringify(rangesOn(intervals, date)),
  }));

  const usual = WEEKDAYS.map((_, weekday) =>
    commonest(
      days.filter((day) => day.weekday === weekday).map(({ json }) => json),
    ),
  );
  const unusual = isStable
    ? []
    : days.filter(({ weekday, json }) => json !== usual[weekday]);
  const week = usual.map((json) => JSON.parse(json));
  const exceptions = Object.fromEntries(
    unusual.map(({ date, json }) => [date, JSON.parse(json)]),
  );
  const fits =
    unusual.length + [...week, ...Object.values(exceptions)].flat().length <=
    MAX_RANGES;
  if (!fits && weeks > FEWEST_WEEKS)
    return expand(text, { lat, lng, country, region }, today, weeks / 2);
  return {
    openingHours: fits ? { week, exceptions } : null,
    hoursDueOn: isStable ? null : addDays(today, (7 * weeks) / 4),
  };
};

// The library refuses a whole text that names holidays it has no calendar for.
const withoutHolidays = (text, kinds) =>
  text
    .replace(
      new RegExp(
        `(?<=Mo|Tu|We|Th|Fr|Sa|Su|PH) ?, ?${kinds}\\b|\\b${kinds} ?, ?`,
        "g",
      ),
      "",
    )
    .replace(new RegExp(`(^|[;,])\\s*${kinds}\\b[^;]*`, "g"), "")
    .replace(/^[;\s]+/, "");

const hoursOf = (place, today) => {
  const { hoursText } = place;
  for (const text of new Set([
    hoursText,
    withoutHolidays(hoursText, "SH"),
    withoutHolidays(hoursText, "[PS]H"),
  ])) {
    try {
      return expand(text, place, today);
    } catch {
      // The next reading may do.
    }
  }
  return { openingHours: null, hoursDueOn: null };
};

/**
 * Adds `openingHours` to facts that have OpenStreetMap's `hoursText`, and `hoursDueOn`, the day to
 * do so again, if they vary by date. Text that can't be read leaves the hours unknown.
 */
export const withHours = (facts, instant) => {
  if (!facts.hoursText) return facts;
  const today = utcDateOf(instant);
  // Wall-clock hours come out right in a zone whose clocks never change.
  const zone = FOLLOWS_THE_SUN.test(facts.hoursText) ? facts.timeZone : "UTC";
  return { ...facts, ...quietlyInZone(zone, () => hoursOf(facts, today)) };
};
