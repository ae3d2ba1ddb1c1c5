import { DAY_MINUTES, MINUTE_MS } from "@morselway/rules/venues/clock";
import timeZoneAt from "@photostructure/tz-lookup";
import { IANAZone } from "luxon";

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

// 1970 began on a Thursday.
const isOpenAtMinute = (minute) =>
  `case when exception_days @> ${minute} then open_exceptionally @> ${minute}
   else open_weekly @> (${minute} + ${3 * DAY_MINUTES}) % ${7 * DAY_MINUTES} end`;

/** SQL: the venue is known to be open. Nearly all share the centre's clock, so that is read once. */
export const isOpenAt = (instant, centre, bind) => {
  const zone = timeZoneAt(centre.lat, centre.lng);
  const minuteHere =
    Math.floor(instant / MINUTE_MS) +
    IANAZone.create(zone).offset(instant.getTime());
  const minuteThere = `floor(date_part('epoch', ${bind(instant)}::timestamptz at time zone time_zone) / 60)::int`;
  return `case when time_zone = ${bind(zone)} then ${isOpenAtMinute(`${bind(minuteHere)}::int`)}
    else ${isOpenAtMinute(minuteThere)} end`;
};
