import { wholeMinutes } from "../measures.js";
import { addDays, MINUTE_MS, toInstant, wallClock } from "../venues/clock.js";
import { openStateDuring } from "../venues/hours.js";
import { sumLegs } from "./legs.js";
import { pathOf, travelledLegs } from "./path.js";
import { stayMinutesAt } from "./stays.js";
import { findStopProblem, timeAt } from "./stopProblem.js";
import { USUAL_START_TIMES } from "./themes.js";

/** Legs count in the minutes that they show, so that the times people read add up. */
export const travelMinutes = wholeMinutes;

const later = (instant, minutes) =>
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
    const arrivesAt = later(leavesAt, travelMinutes(leg?.seconds ?? 0));
    if (!skipped) leavesAt = later(arrivesAt, stayMinutes);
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

/** A start is `{date: "2027-01-09", time: "17:00"}` on the first stop's clock. */
export const startInstant = ({ stops }, { date, time }) => {
  const [hours, minutes] = time.split(":").map(Number);
  return toInstant(stops[0].venue, { date, minutes: hours * 60 + minutes });
};

/** The route's usual time: today while that lies ahead, else tomorrow. */
export const nextStart = (route, now) => {
  const time = route.startTime ?? USUAL_START_TIMES[route.theme];
  const { date } = wallClock(route.stops[0].venue, now);
  const hasPassed = startInstant(route, { date, time }) < now;
  return { date: hasPassed ? addDays(date, 1) : date, time };
};
