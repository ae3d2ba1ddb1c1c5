import { THEMES } from "@morselway/rules/routes/themes";
import { formatMinutes, wallClock } from "@morselway/rules/venues/clock";
import { describeUnmet } from "./unmetWishes.js";

const LONGEST_DISTRICT_IN_TITLE = 40;

/** Chosen stops as a draft for the Route Editor. */
export const toDraft = (
  { theme, mode, preferences, district: chosen },
  filled,
) => {
  const { stops } = filled;
  const [first] = stops;
  const district = chosen || (first.venue.district ?? first.venue.city);
  return {
    title:
      district?.length <= LONGEST_DISTRICT_IN_TITLE
        ? `${THEMES[theme]} in ${district}`
        : THEMES[theme],
    theme,
    district,
    mode,
    startTime: formatMinutes(wallClock(first.venue, first.arrivesAt).minutes),
    stops: stops.map(({ venue, course, arrivesAt }) => ({
      venueId: venue.id,
      venue,
      course: course.label,
      arrivesAt: arrivesAt.toISOString(),
      stayMinutes: course.stayMinutes,
    })),
    legs: stops.slice(1).map(({ leg }) => leg),
    unmet: describeUnmet(preferences, filled),
  };
};
