import { addEndpoints, pagedBy } from "../../../store/api";

const TAGS = ["Route", "Block"];

export const {
  useOlderRoutesInfiniteQuery,
  usePublicRoutesInfiniteQuery,
  useRouteDistrictsQuery,
} = addEndpoints(TAGS, (build) => ({
  publicRoutes: build.infiniteQuery({
    ...pagedBy((params) => ({ url: "/routes", params })),
    providesTags: TAGS,
  }),
  routeDistricts: build.query({
    query: (params) => ({ url: "/routes/districts", params }),
    transformResponse: ({ districts }) => districts,
    providesTags: TAGS,
  }),
  // The user's routes beyond those kept on the device.
  olderRoutes: build.infiniteQuery({
    ...pagedBy(() => ({ url: "/routes/mine" })),
    providesTags: TAGS,
  }),
}));
