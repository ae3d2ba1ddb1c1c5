import * as schemas from "@morselway/rules/venues/schemas";
import { fillArea } from "../places/fillArea.js";
import { refreshIfStale } from "../places/refreshPlace.js";
import { findNearby } from "./nearby.js";
import { countCuisines, countMatches, mapMatches } from "./overview.js";
import { readVenue } from "./read.js";

const search = (summary, querystring, answer) => ({
  config: { access: "guest" },
  schema: { summary, querystring, response: { 200: answer } },
});

export const venueEndpoints = (api, context) => {
  api.get(
    "/venues",
    search("Venues near a point", schemas.nearbyQuery, schemas.venuePage),
    async (request) => {
      const { query } = request;
      const filling =
        !query.cursor && (await fillArea(context, query, request));
      return {
        ...(await findNearby(context, query)),
        ...(filling && { filling }),
      };
    },
  );

  api.get(
    "/venues/count",
    search("How many venues match", schemas.filterQuery, schemas.venueCount),
    ({ query }) => countMatches(context, query),
  );

  api.get(
    "/venues/facets",
    search("The cuisines in range", schemas.areaQuery, schemas.venueFacets),
    ({ query }) => countCuisines(context, query),
  );

  api.get(
    "/venues/map",
    search("Every match, for the map", schemas.mapQuery, schemas.venueMap),
    async (request) => {
      await fillArea(context, request.query, request);
      return mapMatches(context, request.query);
    },
  );

  api.get(
    "/venues/:id",
    {
      config: { access: "guest" },
      schema: {
        summary: "One venue, even if it has closed",
        params: schemas.venueParams,
        response: { 200: schemas.venue },
      },
    },
    async (request) => {
      const venue = await readVenue(context, request.params.id);
      await refreshIfStale(context, venue, request);
      return venue;
    },
  );
};
