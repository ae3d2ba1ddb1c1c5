import { PREFERENCE_TAGS } from "@morselway/rules/venues/vocabulary";
import { dietOf, settingsOf } from "./visit.js";

const list = (words) => new Intl.ListFormat("en-GB").format(words);

const coursesOf = (stops) =>
  list(stops.map(({ course }) => course.label.toLowerCase()));
const namesOf = (stops) => list(stops.map(({ venue }) => venue.name));

const EXPLANATIONS = {
  diet: (no, stops, preferences) =>
    `${no} ${dietOf(preferences)} place fits ${coursesOf(stops)}. Check the menu at ${namesOf(stops)}.`,
  hours: (no, stops) =>
    `${no} place that fits ${coursesOf(stops)} is known to be open. Check the hours of ${namesOf(stops)}.`,
  budget: (no, stops) =>
    `${no} place within your budget fits ${coursesOf(stops)}. Expect to pay more at ${namesOf(stops)}.`,
  cuisine: (no, stops) =>
    `${no} place with your favourite cuisines fits ${coursesOf(stops)}.`,
};

/** A sentence for each wish that a plan falls short of. `lacking` are the labels of courses left out. */
export const describeUnmet = (
  preferences,
  { stops, lacking, gaveWay, isRepeat },
) => {
  const misses = Object.entries(EXPLANATIONS).flatMap(([wish, explain]) => {
    const missing = stops.filter((stop) => stop.misses.includes(wish));
    return missing.length > 0
      ? explain(gaveWay ? "No other" : "No", missing, preferences)
      : [];
  });
  const settings = settingsOf(preferences).flatMap((tag) => {
    const without = stops.filter(({ venue }) => !venue.tags.includes(tag));
    if (without.length === 0) return [];
    return `“${PREFERENCE_TAGS[tag]}” isn't confirmed for ${without.length === stops.length ? "any stop" : namesOf(without)}.`;
  });
  return [
    isRepeat &&
      "No new plan fits here at that time. Try another time or district.",
    lacking.length > 0 &&
      `Nothing else nearby is open for ${list(lacking).toLowerCase()}, so the plan does without.`,
    ...misses,
    ...settings,
  ].filter(Boolean);
};
