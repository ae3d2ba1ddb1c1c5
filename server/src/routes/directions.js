import {
  findBypass,
  isSameJourney,
  pathOf,
} from "@morselway/rules/routes/path";

/** The legs past stops that have closed for good. Those in `route.bypasses` are not asked for again. */
export const findBypasses = ({ streets }, route) =>
  Promise.all(
    pathOf(route)
      .filter(({ from, order }) => from && order > from.order + 1)
      .map(async ({ from: { venue: from }, venue: to }) => {
        const known = findBypass(route.bypasses, from, to);
        if (known) return known;
        const [leg] = await streets.legs([from, to], route.mode);
        return { ...leg, fromVenueId: from.id, toVenueId: to.id };
      }),
  );

/** The route's `legs` and `bypasses`: those of its `earlier` version, unless the stops or mode changed. */
export const findDirections = async (context, route, earlier) => {
  const { legs, bypasses } =
    earlier && isSameJourney(earlier, route)
      ? earlier
      : {
          legs: await context.streets.legs(
            route.stops.map(({ venue }) => venue),
            route.mode,
          ),
          bypasses: [],
        };
  return {
    legs,
    bypasses: await findBypasses(context, { ...route, legs, bypasses }),
  };
};
