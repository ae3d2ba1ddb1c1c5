import { wholeMinutes } from "../measures.js";
import {
  addDays,
  MINUTE_MS,
  toInstant,
  wallClock,
  WEEKDAYS,
} from "../venues/clock.js";
import { openStateDuring } from "../venues/hours.js";
import { sumLegs } from "./legs.js";
import { pathOf, travelledLegs } from "./path.js";
import { startTime } from "./schemas.js";
import { stayMinutesAt } from "./stays.js";
import { findStopProblem, timeAt } from "./stopProblem.js";
import { USUAL_START_TIMES } from "./themes.js";

/** Legs count in the minutes that they show, so that the times people read add up. */
export const travelMinutes = wholeMinutes;

export const minutesAfter = (instant, minutes) =>
  new Date(instant.getTime() + minutes * MINUTE_MS);

/**
 * The route's path, each stop with `arrivesAt`, `arrivalTime` ("19:33"), `leavesAt`, the
 * `stayMinutes` in force, its `problem` and `hoursUnknown`. A skipped stop takes no time.
 */
export const buildTimetable = (route, startsAt) => {
  let leavesAt = new Date(startsAt);
  return pathOf(route).map((stop) => {
    const { venue, leg, skipped } = stop;
    const stayMinutes = stayMinutesAt(stop);
    const arrivesAt = minutesAfter(leavesAt, travelMinutes(leg?.seconds ?? 0));
    if (!skipped) leavesAt = minutesAfter(arrivesAt, stayMinutes);
    return {
      ...stop,
      stayMinutes,
      arrivesAt,
      leavesAt,
      arrivalTime: skipped ? null : timeAt(venue, arrivesAt),
      problem: findStopProblem(venue, arrivesAt, leavesAt),
      hoursUnknown: openStateDuring(venue, arrivesAt, leavesAt) === "unknown",
    };
  });
};

/** The outing without its skipped stops. `durationSeconds` is travel plus stays. */
export const routeTotals = (route) => {
  const legs = travelledLegs(route);
  const travel = legs.reduce(
    (sum, { seconds }) => sum + travelMinutes(seconds),
    0,
  );
  const stays = pathOf(route).reduce(
    (sum, stop) => sum + (stop.skipped ? 0 : stayMinutesAt(stop)),
    0,
  );
  return {
    meters: sumLegs(legs).meters,
    travelSeconds: travel * 60,
    durationSeconds: (travel + stays) * 60,
  };
};

/** "09:30" is 570. */
export const toMinutes = (time) => {
  const [hours, minutes] = time.split(":").map(Number);
  return hours * 60 + minutes;
};

/** A start is `{date: "2027-01-09", time: "17:00"}` on the first stop's clock. */
export const startInstant = ({ stops }, { date, time }) =>
  toInstant(stops[0].venue, { date, minutes: toMinutes(time) });

/** The route's usual time: today while that lies ahead, else tomorrow. */
export const nextStart = (route, now) => {
  const time = route.startTime ?? USUAL_START_TIMES[route.theme];
  const { date } = wallClock(route.stops[0].venue, now);
  const hasPassed = startInstant(route, { date, time }) < now;
  return { date: hasPassed ? addDays(date, 1) : date, time };
};

/** The days that a start can be on. */
export const weekFrom = (today) =>
  WEEKDAYS.map((_, ahead) => addDays(today, ahead));

/** The start that an address asks for, with the venue's `today`. A link can be old, so a stale start gives way to the next. */
export const chooseStart = (route, { date, time }, now) => {
  const usual = nextStart(route, now);
  const today = wallClock(route.stops[0].venue, now).date;
  return {
    today,
    date: weekFrom(today).includes(date) ? date : usual.date,
    time: startTime.catch(usual.time).parse(time),
  };
};
