import { sumLegs } from "@morselway/rules/routes/legs";
import { pathOf } from "@morselway/rules/routes/path";
import { STOPS } from "@morselway/rules/routes/vocabulary";
import { quickestOrder } from "./quickestOrder.js";
import { withVenues } from "./stops.js";

/** A better order for the stops and what it saves, or their own order and nothing. It stores nothing. */
export const findShortestOrder = async (context, { mode, stops }) => {
  const path = pathOf({ mode, stops: await withVenues(context, stops) });
  const venues = path
    .filter(({ skipped }) => !skipped)
    .map(({ venue }) => venue);
  const unchanged = {
    venueIds: stops.map(({ venueId }) => venueId),
    savedSeconds: 0,
    savedMeters: 0,
    estimated: false,
  };
  if (venues.length < STOPS.toReorder) return unchanged;

  const travel = await context.streets.matrix(venues, venues, mode);
  const reordered = quickestOrder(
    travel.map((row) => row.map(({ seconds }) => seconds)),
  ).map((index) => venues[index]);
  // Measured as a save would measure it, so the saving shown is the saving made.
  const legs = await Promise.all(
    [venues, reordered].map((order) => context.streets.legs(order, mode)),
  );
  const [before, after] = legs.map(sumLegs);
  if (after.seconds >= before.seconds) return unchanged;

  return {
    venueIds: path.map(({ skipped, venueId }) =>
      skipped ? venueId : reordered.shift().id,
    ),
    savedSeconds: before.seconds - after.seconds,
    savedMeters: before.meters - after.meters,
    estimated: legs.flat().some(({ estimated }) => estimated),
  };
};
