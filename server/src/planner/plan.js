import { PLAN_DAYS_AHEAD } from "@morselway/rules/planner/outings";
import { toMinutes } from "@morselway/rules/routes/timetable";
import { STOPS } from "@morselway/rules/routes/vocabulary";
import { DAY_MS } from "@morselway/rules/venues/clock";
import { readPreferences } from "../accounts/preferences.js";
import { Refusal } from "../errors.js";
import { findNearby } from "../venues/nearby.js";
import { chooseStops } from "./chooseStops.js";
import { layOutCourses } from "./courses.js";
import { toDraft } from "./draft.js";
import { findOptions } from "./options.js";

const checkDay = (date, now) => {
  const daysAhead = (Date.parse(date) - now) / DAY_MS;
  // The slack is for time zones.
  if (daysAhead > -2 && daysAhead < PLAN_DAYS_AHEAD + 1) return;
  throw new Refusal(
    400,
    "invalid_request",
    `Choose a day within the next ${PLAN_DAYS_AHEAD} days.`,
  );
};

/** Leaves out one course after another, until each one left has a stop. */
const fillCourses = async (context, wish, lacking = []) => {
  const courses = [];
  for (const course of layOutCourses(
    wish.theme,
    toMinutes(wish.startTime),
    lacking,
  )) {
    const options = await findOptions(context, wish, course);
    courses.push({
      ...course,
      options: options.filter(({ id }) => id !== wish.withoutId),
    });
  }
  if (courses.length < STOPS.min) return null;

  const stops = await chooseStops(context, wish, courses);
  if (stops.length === courses.length) return { stops, lacking };
  return fillCourses(context, wish, [...lacking, courses[stops.length].label]);
};

const wasSeen = ({ earlierPlans }, { stops }) =>
  earlierPlans.some((ids) =>
    stops.every(({ venue }) => ids.includes(venue.id)),
  );

/** When preferences force the same stops again, one of them has to give way. */
const makeNew = async (context, wish, best) => {
  for (const { venue } of [...best.stops].reverse()) {
    const other = await fillCourses(context, { ...wish, withoutId: venue.id });
    if (other && !wasSeen(wish, other)) return { ...other, gaveWay: true };
  }
  return { ...best, isRepeat: true };
};

export const planDay = async (context, userId, { lat, lng, ...input }) => {
  checkDay(input.date, context.now());
  const preferences = await readPreferences(context.db, userId);
  const area = { lat, lng, radiusKm: preferences.radiusKm };
  // The nearest venue tells the time for the whole area.
  const [localClock] = (await findNearby(context, { ...area, limit: 1 }))
    .venues;
  const wish = { ...input, area, preferences, localClock };

  const best = localClock && (await fillCourses(context, wish));
  if (!best) {
    throw new Refusal(
      422,
      "no_plan",
      `Too few places within ${area.radiusKm} km are open for that outing. Try another time, outing or district.`,
    );
  }
  return toDraft(
    wish,
    wasSeen(wish, best) ? await makeNew(context, wish, best) : best,
  );
};
