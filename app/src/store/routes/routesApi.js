import { addEndpoints } from "../api";
import readBetweenWrites from "../queue/readBetweenWrites";

// A route takes about 25 KB, and all of them are read as the app starts.
const OWN_ROUTES_ON_DEVICE = 100;

const requestFor = ({ id, slug }) =>
  id
    ? { url: `/routes/${encodeURIComponent(id)}`, params: { slug } }
    : { url: `/routes/shared/${encodeURIComponent(slug)}` };

// A write that changes what Curated or Community lists invalidates "Route".
const routesApi = addEndpoints(["Route"], (build) => ({
  ownRoutes: build.query({
    queryFn: readBetweenWrites({
      url: "/routes/mine",
      params: { limit: OWN_ROUTES_ON_DEVICE },
    }),
  }),
  route: build.query({
    queryFn: (address, store) =>
      readBetweenWrites(requestFor(address))(address, store),
  }),
  curate: build.mutation({
    query: ({ id, curated }) => ({
      method: curated ? "PUT" : "DELETE",
      url: `/routes/${id}/curated`,
      data: {},
    }),
    invalidatesTags: ["Route"],
  }),
}));

export const { useCurateMutation, useOwnRoutesQuery, useRouteQuery } =
  routesApi;

export default routesApi;
