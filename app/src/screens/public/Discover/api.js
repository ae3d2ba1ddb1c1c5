import { addEndpoints } from "../../../store/api";

const aboutVenues = (path) => ({
  query: (params) => ({ url: `/venues/${path}`, params }),
  providesTags: ["Venue"],
});

export const { useVenueCountQuery, useVenueFacetsQuery, useVenueMapQuery } =
  addEndpoints(["Venue"], (build) => ({
    venueCount: build.query(aboutVenues("count")),
    venueFacets: build.query(aboutVenues("facets")),
    venueMap: build.query(aboutVenues("map")),
  }));
