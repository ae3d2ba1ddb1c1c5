import { Refusal } from "../errors.js";
import { readVenues } from "../venues/read.js";

/** Reads the venues of all these stops at once, and gives a function that fills in a list of them. */
export const readStopVenues = async (context, allStops) => {
  const venues = await readVenues(context, [
    ...new Set(allStops.map(({ venueId }) => venueId)),
  ]);
  const byId = new Map(venues.map((venue) => [venue.id, venue]));
  return (stops) =>
    stops.map((stop, order) => {
      if (!byId.has(stop.venueId))
        throw new Refusal(
          400,
          "unknown_stop",
          `We can't find the place at stop ${order + 1}. Remove it and try again.`,
        );
      return { ...stop, order, venue: byId.get(stop.venueId) };
    });
};

export const withVenues = async (context, stops) =>
  (await readStopVenues(context, stops))(stops);
