export const DAY_MINUTES = 24 * 60;

export const DAY_SECONDS = DAY_MINUTES * 60;
export const MINUTE_MS = 60_000;

export const DAY_MS = DAY_MINUTES * MINUTE_MS;

export const WEEKDAYS = [
  "Monday",
  "Tuesday",
  "Wednesday",
  "Thursday",
  "Friday",
  "Saturday",
  "Sunday",
];

export const utcDateOf = (instant) =>
  new Date(instant).toISOString().slice(0, 10);

/** Dates are "YYYY-MM-DD". */
export const addDays = (date, days) =>
  utcDateOf(Date.parse(date) + days * DAY_MS);

/** Monday is 0. */
export const weekdayOf = (date) => (new Date(date).getUTCDay() + 6) % 7;

const offsetMsAt = ({ utcOffsets }, ms) =>
  utcOffsets.reduce((current, offset) => (offset.from <= ms ? offset : current))
    .minutes * MINUTE_MS;

/** What the clock on the venue's wall shows: the date, and the minutes since its midnight. */
export const wallClock = (venue, instant) => {
  const ms = new Date(instant).getTime();
  const local = ms + offsetMsAt(venue, ms);
  return {
    date: utcDateOf(local),
    minutes: Math.floor((local % DAY_MS) / MINUTE_MS),
  };
};

/**
 * When the venue's clock shows this; `minutes` may run past midnight. A time that the clocks
 * skip moves on with them. One that they repeat is its first occurrence later than `after`.
 */
export const toInstant = (venue, { date, minutes }, after = 0) => {
  const local = Date.parse(date) + minutes * MINUTE_MS;
  const candidates = [local - DAY_MS, local + DAY_MS].map(
    (ms) => local - offsetMsAt(venue, ms),
  );
  const exact = candidates.find(
    (ms) => ms + offsetMsAt(venue, ms) === local && ms > new Date(after),
  );
  return new Date(exact ?? candidates[0]);
};

/** 570 is "09:30". */
export const formatMinutes = (minutes) =>
  [Math.floor(minutes / 60) % 24, minutes % 60]
    .map((part) => String(part).padStart(2, "0"))
    .join(":");
