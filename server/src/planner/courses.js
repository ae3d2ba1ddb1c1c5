import { DRINK_KINDS } from "@morselway/rules/venues/vocabulary";

const HOUR = 60;

// `from` and `to` are the hours between which a course may begin. At a meal, liked cuisines count.
const course = (label, kinds, [from, to], stayMinutes) => ({
  label,
  kinds,
  from: from * HOUR,
  to: to * HOUR,
  stayMinutes,
  longestWait: 2 * HOUR,
  isMeal: kinds.includes("restaurant"),
  servesFood: kinds !== DRINK_KINDS,
});

const aperitif = course("Aperitif", DRINK_KINDS, [16, 19.5], 60);
const dinner = course("Dinner", ["restaurant"], [18, 21.5], 90);
const drinks = course("Drinks", DRINK_KINDS, [19, 24], 75);

export const COURSES = {
  day_to_night: [
    course("Breakfast", ["cafe"], [8, 10.5], 75),
    course("Morning coffee", ["cafe"], [10, 11.5], 60),
    course("Lunch", ["restaurant"], [11.5, 14], 90),
    course("Something sweet", ["ice_cream", "cafe"], [13, 14.5], 45),
    course("Coffee", ["cafe"], [14.5, 17.5], 60),
    aperitif,
    dinner,
    drinks,
  ],
  gourmet: [
    course("Starter", ["restaurant"], [12, 20], 45),
    course("Main course", ["restaurant"], [12, 21], 75),
    course("Dessert", ["cafe", "ice_cream"], [12, 20.5], 40),
    { ...course("Digestif", DRINK_KINDS, [16, 24], 45), longestWait: 0 },
  ],
  cafe_crawl: [
    course("First cup", ["cafe"], [8, 17], 40),
    course("Cake", ["cafe"], [8, 18], 40),
    course("Second cup", ["cafe"], [8, 18], 40),
    course("Last cup", ["cafe"], [8, 18], 40),
  ],
  evening_out: [
    aperitif,
    dinner,
    drinks,
    course("Nightcap", DRINK_KINDS, [21, 25], 45),
  ],
};

/**
 * The courses that suit the clock from `startMinutes` on, each with its `minutes` before any travel.
 * A route has no gaps, so a stay grows until the next course is due. `lacking` lists labels to do without.
 */
export const layOutCourses = (theme, startMinutes, lacking = []) => {
  const laid = [];
  let clock = startMinutes;
  for (const next of COURSES[theme]) {
    const wait = Math.max(next.from - clock, 0);
    const isTooFarOff = laid.length > 0 && wait > next.longestWait;
    if (lacking.includes(next.label) || clock > next.to || isTooFarOff)
      continue;
    if (laid.length > 0) laid.at(-1).stayMinutes += wait;
    laid.push({ ...next, minutes: clock + wait });
    clock += wait + next.stayMinutes;
  }
  return laid;
};
