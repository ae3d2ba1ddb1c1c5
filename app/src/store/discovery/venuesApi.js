import { addEndpoints, pagedBy } from "../api";

const get = (url) => (params) => ({ url, params });

// A write that changes how any venue looks invalidates "Venue".
const venuesApi = addEndpoints(["Venue"], (build) => ({
  nearby: build.infiniteQuery({
    ...pagedBy(get("/venues")),
    providesTags: ["Venue"],
  }),
  venue: build.query({
    query: (id) => ({ url: `/venues/${encodeURIComponent(id)}` }),
    providesTags: ["Venue"],
  }),
  districts: build.query({
    query: get("/districts"),
    transformResponse: ({ districts }) => districts,
  }),
}));

export const { useDistrictsQuery, useNearbyInfiniteQuery, useVenueQuery } =
  venuesApi;
export const isVenueLoaded = venuesApi.endpoints.venue.matchFulfilled;
