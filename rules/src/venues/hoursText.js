import {
  addDays,
  DAY_MINUTES,
  DAY_MS,
  formatMinutes,
  wallClock,
  weekdayOf,
  WEEKDAYS,
} from "./clock.js";
import { openStateAt, rangeAt, rangesOn } from "./hours.js";

const LABELS = {
  open: "Open now",
  closed: "Closed now",
  unknown: "Hours unknown",
};

const NOON = DAY_MINUTES / 2;

const describeChange = (venue, instant, { state, changesAt, changesTo }) => {
  if (!changesAt) return state === "open" ? "24 hours" : null;
  const today = wallClock(venue, instant).date;
  const { date, minutes } = wallClock(venue, changesAt);
  const time = formatMinutes(minutes);
  const dayAndTime = `${WEEKDAYS[weekdayOf(date)].slice(0, 3)} ${time}`;

  if (state === "open") {
    const until = changesAt - new Date(instant) < DAY_MS ? time : dayAndTime;
    return changesTo === "closed"
      ? `until ${until}`
      : `until ${until} or later`;
  }
  if (state === "unknown" || rangeAt(venue, changesAt)?.doubt === "unknown")
    return null;
  if (date === today) return `opens ${time}`;
  if (date === addDays(today, 1)) return `opens tomorrow ${time}`;
  return date === addDays(today, 7)
    ? `opens next ${dayAndTime}`
    : `opens ${dayAndTime}`;
};

/** `{state, label, detail}`, such as "open", "Open now" and "until 22:00". `detail` may be null. */
export const describeOpenState = (venue, instant) => {
  if (venue.status !== "open") {
    const label =
      venue.status === "closed_for_now" ? "Closed for now" : "Closed";
    return { state: "closed", label, detail: null };
  }
  const now = openStateAt(venue, instant);
  if (rangeAt(venue, instant)?.doubt === "open_end")
    return {
      state: now.state,
      label: "May be open",
      detail: "no set closing time",
    };
  return {
    state: now.state,
    label: LABELS[now.state],
    detail: describeChange(venue, instant, now),
  };
};

const runsOvernight = (evening, morning) =>
  evening?.to === DAY_MINUTES &&
  evening.from > 0 &&
  morning?.from === 0 &&
  morning.to <= Math.min(NOON, evening.from) &&
  evening.doubt === morning.doubt;

/** A day's ranges as people say them: the small hours belong to the evening before. */
export const joinOvernight = (dayBefore, day, dayAfter) =>
  day
    .filter((range) => !runsOvernight(dayBefore[dayBefore.length - 1], range))
    .map((range) =>
      runsOvernight(range, dayAfter[0])
        ? { ...range, to: DAY_MINUTES + dayAfter[0].to }
        : range,
    );

const describeRange = ({ from, to, doubt }) => {
  if (from === 0 && to === DAY_MINUTES)
    return doubt ? LABELS.unknown : "Open 24 hours";
  if (doubt === "open_end") return `From ${formatMinutes(from)}`;
  return `${formatMinutes(from)}–${formatMinutes(to)}${doubt ? " (unconfirmed)" : ""}`;
};

// The open end of "18:00–23:00+" is no range of its own, even where it starts at midnight.
const describeDay = (dayBefore, day, dayAfter) => {
  const isTailOf = (ranges, tail, shift = 0) =>
    tail.doubt === "open_end" &&
    ranges.some(({ to }) => to === tail.from + shift);
  const runsOn = (range) =>
    day.some((next) => isTailOf([range], next)) ||
    dayAfter.some((next) => isTailOf([range], next, DAY_MINUTES));

  return joinOvernight(dayBefore, day, dayAfter)
    .filter(
      (range) =>
        !isTailOf(day, range) && !isTailOf(dayBefore, range, DAY_MINUTES),
    )
    .map(
      (range) =>
        describeRange(range) +
        (!range.doubt && runsOn(range) ? " or later" : ""),
    );
};

/** Seven days from the venue's today, each `{date, weekday, times: [text], isException}`; null if unknown. */
export const describeWeek = (venue, instant) => {
  const hours = venue.openingHours;
  if (!hours) return null;
  const today = wallClock(venue, instant).date;
  return WEEKDAYS.map((_, ahead) => {
    const date = addDays(today, ahead);
    const times = describeDay(
      ...[-1, 0, 1].map((days) => rangesOn(hours, addDays(date, days))),
    );
    return {
      date,
      weekday: WEEKDAYS[weekdayOf(date)],
      times: times.length > 0 ? times : ["Closed"],
      isException: date in hours.exceptions,
    };
  });
};
