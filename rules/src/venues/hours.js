import {
  addDays,
  DAY_MINUTES,
  toInstant,
  wallClock,
  weekdayOf,
  WEEKDAYS,
} from "./clock.js";

const LOOK_AHEAD_DAYS = 7;

const mergeTouching = (ranges) =>
  [...ranges]
    .sort((a, b) => a.from - b.from)
    .reduce((merged, range) => {
      const last = merged[merged.length - 1];
      if (!last || range.from > last.to) return [...merged, range];
      return [
        ...merged.slice(0, -1),
        { from: last.from, to: Math.max(last.to, range.to) },
      ];
    }, []);

/**
 * Opening hours from periods such as `{day: 4, from: 1140, to: 1560}`, Friday 19:00–02:00.
 * Monday is 0, and `to` may run days past that day's midnight.
 */
export const weeklyHours = (periods) => {
  const week = WEEKDAYS.map(() => []);
  for (const { day, from, to } of periods) {
    for (let midnight = 0; midnight < to; midnight += DAY_MINUTES) {
      const range = {
        from: Math.max(from - midnight, 0),
        to: Math.min(to - midnight, DAY_MINUTES),
      };
      if (range.from < range.to)
        week[(day + midnight / DAY_MINUTES) % 7].push(range);
    }
  }
  return { week: week.map(mergeTouching), exceptions: {} };
};

/** The ranges between one date's midnights. */
export const rangesOn = ({ week, exceptions }, date) =>
  exceptions[date] ?? week[weekdayOf(date)];

const rangeIn = (ranges, minutes) =>
  ranges.find(({ from, to }) => from <= minutes && minutes < to);

/** The range that holds this instant, if any does. */
export const rangeAt = (venue, instant) => {
  const { date, minutes } = wallClock(venue, instant);
  return (
    venue.openingHours && rangeIn(rangesOn(venue.openingHours, date), minutes)
  );
};

const stateIn = (ranges, minutes) => {
  const range = rangeIn(ranges, minutes);
  if (!range) return "closed";
  return range.doubt ? "unknown" : "open";
};

const nextChange = (venue, instant, state) => {
  const now = wallClock(venue, instant);
  for (let ahead = 0; ahead <= LOOK_AHEAD_DAYS; ahead += 1) {
    const date = addDays(now.date, ahead);
    const ranges = rangesOn(venue.openingHours, date);
    const minutes = [0, ...ranges.flatMap(({ from, to }) => [from, to])]
      .filter((edge) => edge < DAY_MINUTES && (ahead > 0 || edge > now.minutes))
      .find((edge) => stateIn(ranges, edge) !== state);
    if (minutes !== undefined)
      return {
        changesAt: toInstant(venue, { date, minutes }, instant),
        changesTo: stateIn(ranges, minutes),
      };
  }
  return null;
};

const NO_CHANGE = { changesAt: null, changesTo: null };

/** `state` is open, closed or unknown. `changesAt` and `changesTo` are null if it lasts over a week. */
export const openStateAt = (venue, instant) => {
  if (venue.status !== "open") return { state: "closed", ...NO_CHANGE };
  if (!venue.openingHours) return { state: "unknown", ...NO_CHANGE };
  const { date, minutes } = wallClock(venue, instant);
  const state = stateIn(rangesOn(venue.openingHours, date), minutes);
  return { state, ...(nextChange(venue, instant, state) ?? NO_CHANGE) };
};

/** "closed" if any of the span is known to be closed, "open" if all of it is open, else "unknown". */
export const openStateDuring = (venue, start, end) => {
  const { state, changesAt } = openStateAt(venue, start);
  if (state === "closed" || !changesAt || changesAt >= new Date(end))
    return state;
  return openStateDuring(venue, changesAt, end) === "closed"
    ? "closed"
    : "unknown";
};
