import { minutesAfter } from "@morselway/rules/routes/timetable";
import { openStateDuring } from "@morselway/rules/venues/hours";
import { DRINK_KINDS, MEAL_KINDS } from "@morselway/rules/venues/vocabulary";
import { findNearby } from "../venues/nearby.js";
import { readVenue } from "../venues/read.js";

const SWAPS_OFFERED = 8;
const CANDIDATES = 100;
const RADIUS_KM = { walk: 1.5, drive: 5 };

const INTERCHANGEABLE_KINDS = [DRINK_KINDS, ["cafe", "ice_cream"], MEAL_KINDS];

const countShared = (some, others) =>
  some.filter((item) => others.includes(item)).length;

/** Places like this one that are known to be open all through the stay. `distanceMeters` is from the stop. */
export const findSwaps = async (
  context,
  { venueId, stayMinutes, mode, prefer, exclude, ...query },
) => {
  const stop = await readVenue(context, venueId);
  const arrivesAt = new Date(query.arrivesAt);
  const leavesAt = minutesAfter(arrivesAt, stayMinutes);
  const { venues } = await findNearby(context, {
    lat: stop.lat,
    lng: stop.lng,
    radiusKm: RADIUS_KM[mode],
    kinds: INTERCHANGEABLE_KINDS.find((kinds) => kinds.includes(stop.kind)),
    openAt: arrivesAt,
    prefer,
    limit: CANDIDATES,
  });

  const preferencesMet = ({ tags }) => countShared(tags, prefer);
  const likeness = ({ kind, cuisine }) =>
    (kind === stop.kind ? 2 : 0) +
    Math.sign(countShared(cuisine, stop.cuisine));
  return venues
    .filter(({ id }) => id !== venueId && !exclude.includes(id))
    .filter((venue) => openStateDuring(venue, arrivesAt, leavesAt) === "open")
    .sort(
      (one, other) =>
        preferencesMet(other) - preferencesMet(one) ||
        likeness(other) - likeness(one) ||
        one.distanceMeters - other.distanceMeters,
    )
    .slice(0, SWAPS_OFFERED);
};
