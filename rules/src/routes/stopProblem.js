import { formatMinutes, wallClock } from "../venues/clock.js";
import { openStateAt, rangesOn } from "../venues/hours.js";

/** "19:33", on the venue's clock. */
export const timeAt = (venue, instant) =>
  formatMinutes(wallClock(venue, instant).minutes);

// Between lunch and dinner, names whichever of the two was missed more narrowly.
const explainClosed = (venue, instant) => {
  const { date, minutes } = wallClock(venue, instant);
  const ranges = rangesOn(venue.openingHours, date);
  const closed =
    ranges.filter(({ to }) => to <= minutes).pop()?.to ?? -Infinity;
  const opens = ranges.find(({ from }) => from > minutes)?.from ?? Infinity;
  if (ranges.length === 0) return "Closed that day";
  return opens - minutes <= minutes - closed
    ? `Not open until ${formatMinutes(opens)}`
    : `Closed by then (${formatMinutes(closed)})`;
};

const firstClosedMoment = (venue, start, end) => {
  const { state, changesAt } = openStateAt(venue, start);
  if (state === "closed") return start;
  return changesAt && changesAt < end
    ? firstClosedMoment(venue, changesAt, end)
    : null;
};

/** What spoils a visit, as `{kind, text}`, or null. Unknown hours spoil nothing. */
export const findStopProblem = (venue, arrivesAt, leavesAt) => {
  if (venue.status === "closed_for_good")
    return { kind: venue.status, text: "Closed" };
  if (venue.status === "closed_for_now")
    return { kind: venue.status, text: "Closed for now" };

  const closedAt = firstClosedMoment(venue, arrivesAt, leavesAt);
  if (!closedAt) return null;
  return closedAt === arrivesAt
    ? { kind: "closed_on_arrival", text: explainClosed(venue, arrivesAt) }
    : {
        kind: "closes_during_stay",
        text: `Closes during your stay (${timeAt(venue, closedAt)})`,
      };
};
