import { wordsIn } from "@morselway/rules/fold";
import { openStateAt } from "@morselway/rules/venues/hours";
import { MEAL_KINDS } from "@morselway/rules/venues/vocabulary";
import { merit } from "../venues/choosing.js";
import { broaderThan, withNarrower } from "./wishes/dishes.js";

const overlaps = (wanted, had) => wanted.some((id) => had.includes(id));

const shareOf = (wanted, had) =>
  wanted.filter((id) => had.includes(id)).length / (wanted.length || 1);

export const isNamed = (venue, phrase) =>
  ` ${wordsIn(venue.name).join(" ")} `.includes(` ${phrase} `);

export const isUnwanted = (venue, { avoid, shown }) =>
  shown.includes(venue.id) ||
  overlaps(avoid, [
    ...venue.cuisine,
    ...venue.atmosphere,
    venue.kind,
    venue.onlyDiet,
    venue.priceLevel,
  ]);

const foodFit = (venue, { cuisines, dishes }) => {
  if (
    overlaps(withNarrower(cuisines), venue.cuisine) ||
    dishes.some((dish) => isNamed(venue, dish))
  )
    return 1;
  return overlaps(broaderThan(cuisines), venue.cuisine) ? 0.5 : 0;
};

/** How much of what was asked for a venue is known to offer. */
export const wishFit = (venue, wishes, now) =>
  16 * foodFit(venue, wishes) +
  12 * shareOf(wishes.diet, venue.tags) +
  10 *
    (wishes.cues.includes("openNow") &&
      openStateAt(venue, now).state === "open") +
  6 * wishes.kinds.includes(venue.kind) +
  4 * shareOf(wishes.setting, venue.tags) +
  4 * shareOf(wishes.atmosphere, venue.atmosphere) +
  4 * wishes.budget.includes(venue.priceLevel);

/** What settles the order among venues that fit equally: preferences, ratings and distance. */
export const appeal = (venue, { cues, cuisines }, preferences, now) =>
  4 * shareOf(preferences.tags, venue.tags) +
  2 * shareOf(cuisines, venue.cuisine) +
  2 * (cues.includes("meal") && MEAL_KINDS.includes(venue.kind)) +
  1.5 * overlaps(preferences.cuisines, venue.cuisine) +
  1.5 * (openStateAt(venue, now).state !== "closed") +
  1 * (venue.priceLevel !== null && venue.priceLevel <= preferences.budget) +
  (cues.includes("best") ? 8 : 1.5) * merit(venue) -
  ((cues.includes("closest") ? 30 : 1.5) * venue.distanceMeters) /
    (preferences.radiusKm * 1000);
