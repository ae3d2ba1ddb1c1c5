import { pathOf } from "./path.js";

/**
 * Where someone stands on a route. Each stop's `state` is visited, next, ahead or closed.
 * `next` holds the `leg` that leads to it, past any closed stop, and is null once they finish.
 */
export const followRoute = (route, visitedVenueIds) => {
  const path = pathOf(route);
  const toVisit = path.filter(({ skipped }) => !skipped);
  const remaining = toVisit.filter(
    ({ venueId }) => !visitedVenueIds.includes(venueId),
  );

  const stateOf = (stop) => {
    if (stop.skipped) return "closed";
    if (stop === remaining[0]) return "next";
    return remaining.includes(stop) ? "ahead" : "visited";
  };
  return {
    stops: path.map((stop) => ({ ...stop, state: stateOf(stop) })),
    next: remaining[0] ?? null,
    visitedCount: toVisit.length - remaining.length,
    stopCount: toVisit.length,
  };
};
