import { USUAL_START_TIMES } from "../routes/themes.js";
import { addDays, formatMinutes } from "../venues/clock.js";

const STEP_MINUTES = 30;

export const PLAN_DAYS_AHEAD = 14;

/** The route themes that can be planned, with the earliest and latest hour at which each may start. */
export const OUTINGS = {
  day_to_night: { from: 9, to: 18 },
  gourmet: { from: 12, to: 20 },
  cafe_crawl: { from: 8, to: 17 },
  evening_out: { from: 17, to: 23 },
};

/** An outing's start times, "HH:MM", every half hour. */
export const startTimesFor = (theme) => {
  const { from, to } = OUTINGS[theme];
  return Array.from(
    { length: ((to - from) * 60) / STEP_MINUTES + 1 },
    (_, step) => formatMinutes(from * 60 + step * STEP_MINUTES),
  );
};

/** The start to offer at a wall clock's `{date, minutes}`: the usual time, else the next that suits, else tomorrow. */
export const suggestStart = (theme, { date, minutes }) => {
  const usual = USUAL_START_TIMES[theme];
  const time = startTimesFor(theme).find(
    (start) => start >= usual && start > formatMinutes(minutes),
  );
  return time ? { date, time } : { date: addDays(date, 1), time: usual };
};
