import { DAY_MS, MINUTE_MS } from "@morselway/rules/venues/clock";
import { IANAZone } from "luxon";

const WEEK_MS = 7 * DAY_MS;
const WEEKS_BACK = 8;
const WEEKS_AHEAD = 54;

const findChange = (zone, before, after) => {
  if (after - before <= MINUTE_MS) return after;
  const middle = Math.floor((before + after) / 2 / MINUTE_MS) * MINUTE_MS;
  return zone.offset(middle) === zone.offset(before)
    ? findChange(zone, middle, after)
    : findChange(zone, before, middle);
};

const listOffsets = (zone, thisWeek) => {
  const start = (thisWeek - WEEKS_BACK) * WEEK_MS;
  const offsets = [{ from: start, minutes: zone.offset(start) }];
  for (
    let ms = start;
    ms <= (thisWeek + WEEKS_AHEAD) * WEEK_MS;
    ms += WEEK_MS
  ) {
    const minutes = zone.offset(ms);
    if (minutes !== offsets.at(-1).minutes)
      offsets.push({ from: findChange(zone, ms - WEEK_MS, ms), minutes });
  }
  return offsets;
};

const latestByZone = new Map();

/** A zone's offsets from two months ago to a year ahead, so that phones need no zone data. */
export const utcOffsetsOf = (timeZone, instant) => {
  const week = Math.floor(instant / WEEK_MS);
  if (latestByZone.get(timeZone)?.week !== week)
    latestByZone.set(timeZone, {
      week,
      offsets: listOffsets(IANAZone.create(timeZone), week),
    });
  return latestByZone.get(timeZone).offsets;
};
