import { toInstant } from "@morselway/rules/venues/clock";
import { distinct, withinBudget } from "../venues/choosing.js";
import { findNearby } from "../venues/nearby.js";
import { dietOf } from "./visit.js";

const NEAREST = 80;
const OF_EACH_SORT = 15;
const TRAVEL_MINUTES = 10;

/** The venues worth weighing for a course: the nearest, the best rated, and those that meet each preference. */
export const findOptions = async (
  context,
  { area, date, localClock, preferences },
  course,
) => {
  const diet = course.servesFood && dietOf(preferences);
  const open = {
    openAt: toInstant(localClock, {
      date,
      minutes: course.minutes + course.stayMinutes - 1,
    }),
  };
  const openLater = {
    openAt: toInstant(localClock, {
      date,
      minutes: course.minutes + course.stayMinutes + TRAVEL_MINUTES,
    }),
  };
  const forDiet = { tags: diet ? [diet] : [] };
  const liked = {
    ...forDiet,
    cuisine: course.isMeal ? preferences.cuisines : [],
  };

  const filters = [
    { ...open, limit: NEAREST },
    { ...openLater, ...liked, sort: "appRating" },
    { ...openLater, ...liked, sort: "externalRating" },
    liked.cuisine.length > 0 && { ...open, ...liked, limit: NEAREST },
    preferences.budget && {
      ...open,
      ...forDiet,
      budget: withinBudget(preferences.budget),
    },
    diet && { ...open, ...forDiet },
    // Only a search without `openAt` finds venues whose hours are unknown.
    { limit: NEAREST / 2 },
  ];
  const pages = await Promise.all(
    filters.filter(Boolean).map((filter) =>
      findNearby(context, {
        ...area,
        kinds: course.kinds,
        prefer: preferences.tags,
        limit: OF_EACH_SORT,
        ...filter,
      }),
    ),
  );
  return distinct(pages.flatMap(({ venues }) => venues));
};
