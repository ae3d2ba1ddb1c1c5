import { formatDistance, formatDuration } from "../measures.js";
import { addDays, weekdayOf, WEEKDAYS } from "../venues/clock.js";
import { KINDS } from "../venues/vocabulary.js";

export const joinFacts = (...facts) => facts.filter(Boolean).join(" · ");

/** "Today", "Tomorrow" or "Saturday". */
export const dayName = (date, today) =>
  ({ [today]: "Today", [addDays(today, 1)]: "Tomorrow" })[date] ??
  WEEKDAYS[weekdayOf(date)];

/** "680 m · 9 min". */
export const describeLeg = ({ meters, seconds, estimated }) =>
  joinFacts(
    formatDistance(meters),
    formatDuration(seconds),
    estimated && "estimated",
  );

/** "Café · stay 45 min", for a stop of a timetable. A planned stop names its `course` instead. */
export const describeStop = ({
  course,
  venue,
  skipped,
  stayMinutes,
  hoursUnknown,
}) =>
  joinFacts(
    course ?? KINDS[venue.kind],
    !skipped && `stay ${formatDuration(stayMinutes * 60)}`,
    hoursUnknown && "hours unknown",
  );
