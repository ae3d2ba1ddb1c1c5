import { estimateLeg } from "./legs.js";

const isSkipped = ({ venue }) => venue.status === "closed_for_good";

export const findBypass = (bypasses, from, to) =>
  bypasses.find(
    ({ fromVenueId, toVenueId }) =>
      fromVenueId === from.id && toVenueId === to.id,
  );

/**
 * The stops as a visitor meets them, each with its `order`, whether it is `skipped`, the stop they
 * come `from` and the `leg` from there. A leg that the server has yet to give is an estimate.
 */
export const pathOf = ({ stops, legs = [], bypasses = [], mode }) => {
  const legBetween = (from, to) =>
    (to.order === from.order + 1
      ? legs[from.order]
      : findBypass(bypasses, from.venue, to.venue)) ??
    estimateLeg(from.venue, to.venue, mode);

  const ordered = stops.map((stop, order) => ({ ...stop, order }));
  const inBusiness = ordered.filter((stop) => !isSkipped(stop));
  return ordered.map((stop) => {
    const from = inBusiness[inBusiness.indexOf(stop) - 1] ?? null;
    return {
      ...stop,
      skipped: isSkipped(stop),
      from,
      leg: from && legBetween(from, stop),
    };
  });
};

/** The legs to draw on a map. */
export const travelledLegs = (route) =>
  pathOf(route).flatMap(({ leg }) => leg ?? []);

const journeyOf = ({ mode, stops }) =>
  JSON.stringify([mode, stops.map(({ venueId }) => venueId)]);

/** Whether the legs of one route hold for the other. */
export const isSameJourney = (one, other) =>
  journeyOf(one) === journeyOf(other);
