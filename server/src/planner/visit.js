import { minutesAfter } from "@morselway/rules/routes/timetable";
import { toInstant } from "@morselway/rules/venues/clock";
import { openStateDuring } from "@morselway/rules/venues/hours";
import { DIETS } from "@morselway/rules/venues/vocabulary";
import { merit } from "../venues/choosing.js";

const LATENESS_MINUTES = 60;

// Every cost is in metres: how much further a diner would go to be spared it.
// Each missed wish outweighs all that come after it.
const MISS_COSTS = { diet: 8e6, hours: 4e6, budget: 2e6, cuisine: 1e6 };
const COSTS = {
  star: 400,
  setting: 500,
  otherDistrict: 300,
  sameCuisine: 300,
  plannedBefore: 1500,
};

/** The stricter of the diner's diets, if any. */
export const dietOf = ({ tags }) => DIETS.find((diet) => tags.includes(diet));

export const settingsOf = ({ tags }) =>
  tags.filter((tag) => !DIETS.includes(tag));

const missesOf = (venue, course, preferences, openState) => {
  const diet = dietOf(preferences);
  const { budget, cuisines } = preferences;
  const missed = {
    diet: course.servesFood && diet && !venue.tags.includes(diet),
    hours: openState === "unknown",
    budget: budget && venue.priceLevel > budget,
    cuisine:
      course.isMeal &&
      cuisines.length > 0 &&
      !cuisines.some((id) => venue.cuisine.includes(id)),
  };
  return Object.keys(missed).filter((wish) => missed[wish]);
};

const blemishCost = (
  venue,
  course,
  { preferences, district, earlierPlans },
  stops,
) => {
  const repeatsCuisine =
    course.isMeal &&
    stops.some((stop) =>
      stop.venue.cuisine.some((id) => venue.cuisine.includes(id)),
    );
  return (
    COSTS.setting *
      settingsOf(preferences).filter((tag) => !venue.tags.includes(tag))
        .length +
    COSTS.otherDistrict * Boolean(district && venue.district !== district) +
    COSTS.sameCuisine * repeatsCuisine +
    COSTS.plannedBefore *
      earlierPlans.filter((ids) => ids.includes(venue.id)).length -
    COSTS.star * merit(venue)
  );
};

/** A stop for `course` at `venue` after `stops`, with what it misses and costs; null if it can't be. */
export const weighVisit = (wish, course, { venue, arrivesAt, stops = [] }) => {
  // By name, so that a crawl isn't three branches of one chain.
  if (stops.some((stop) => stop.venue.name === venue.name)) return null;
  if (
    arrivesAt >
    toInstant(venue, { date: wish.date, minutes: course.to + LATENESS_MINUTES })
  )
    return null;

  const leavesAt = minutesAfter(arrivesAt, course.stayMinutes);
  const openState = openStateDuring(venue, arrivesAt, leavesAt);
  if (openState === "closed") return null;

  const misses = missesOf(venue, course, wish.preferences, openState);
  const cost = misses.reduce(
    (sum, miss) => sum + MISS_COSTS[miss],
    blemishCost(venue, course, wish, stops),
  );
  return { course, venue, arrivesAt, leavesAt, misses, cost };
};
