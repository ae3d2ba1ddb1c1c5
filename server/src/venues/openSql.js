import { DAY_MINUTES, MINUTE_MS } from "@morselway/rules/venues/clock";

const WHOLE_DAY = [{ from: 0, to: DAY_MINUTES }];

const toMultirange = (days) => {
  if (days.length === 0) return null;
  const ranges = days.flatMap(([midnight, day]) =>
    day
      .filter(({ doubt }) => !doubt)
      .map(({ from, to }) => `[${midnight + from},${midnight + to})`),
  );
  return `{${ranges.join()}}`;
};

/** A venue's hours as the ranges that SQL tests. */
export const toOpenColumns = ({ openingHours, status }) => {
  const { week = [], exceptions = {} } =
    (status === "open" && openingHours) || {};
  const dated = Object.entries(exceptions).map(([date, day]) => [
    Date.parse(date) / MINUTE_MS,
    day,
  ]);
  return {
    openWeekly: toMultirange(
      week.map((day, weekday) => [weekday * DAY_MINUTES, day]),
    ),
    exceptionDays: toMultirange(
      dated.map(([midnight]) => [midnight, WHOLE_DAY]),
    ),
    openExceptionally: toMultirange(dated),
  };
};
