import { DAY_MINUTES, formatMinutes, WEEKDAYS } from "./clock.js";
import { weeklyHours } from "./hours.js";
import { joinOvernight } from "./hoursText.js";

const TIME = String.raw`(\d{1,2})(?:[:.h]?([0-5]\d)|h)?(am|pm)?`;
const RANGE = new RegExp(`^${TIME}(?:[-–—]|to)${TIME}$`);

const toMinutes = (hour, minute = "0", half = "") => {
  if (half && Number(hour) > 12) return NaN;
  return (
    (half ? (hour % 12) + (half === "pm" ? 12 : 0) : Number(hour)) * 60 +
    Number(minute)
  );
};

const readRange = (text) => {
  const parts = RANGE.exec(text);
  // "6-11pm" could start in the morning or the evening.
  if (!parts || Boolean(parts[3]) !== Boolean(parts[6])) return null;
  const [from, to] = [parts.slice(1, 4), parts.slice(4)].map((time) =>
    toMinutes(...time),
  );
  if (!(from < DAY_MINUTES && to <= DAY_MINUTES)) return null;
  if (to > from) return { from, to };
  // "9-5" hardly means twenty hours.
  const mayMeanAfternoon =
    from <= DAY_MINUTES / 2 && /^[1-9]$/.test(parts[4]) && !parts[6];
  return mayMeanAfternoon ? null : { from, to: to + DAY_MINUTES };
};

/** The ranges in one day's text, such as "12-15, 18:00-01:30". Null if it can't be read. */
export const readDay = (text) => {
  const bare = text.toLowerCase().replace(/\s/g, "");
  if (/^(closed|off|-)?$/.test(bare)) return [];
  if (/^(open)?(24h(ours)?|allday)$/.test(bare))
    return [{ from: 0, to: DAY_MINUTES }];
  const ranges = bare
    .split(/[,;&]|and/)
    .filter(Boolean)
    .map(readRange);
  return ranges.includes(null) ? null : ranges;
};

/** Opening hours from seven readable texts, Monday first. With all of them empty, the hours are unknown. */
export const readWeek = (texts) =>
  texts.some(Boolean)
    ? weeklyHours(
        texts.flatMap((text, day) =>
          readDay(text).map((range) => ({ day, ...range })),
        ),
      )
    : null;

/** The reverse, leaving out ranges that are in doubt. */
export const writeWeek = (hours) =>
  WEEKDAYS.map((_, day) => {
    if (!hours) return "";
    const ranges = joinOvernight(
      ...[6, 0, 1].map((shift) => hours.week[(day + shift) % 7]),
    );
    if (ranges.length === 0) return "Closed";
    return ranges
      .filter(({ doubt }) => !doubt)
      .map(
        ({ from, to }) =>
          `${formatMinutes(from)}-${to === DAY_MINUTES ? "24:00" : formatMinutes(to)}`,
      )
      .join(", ");
  });
