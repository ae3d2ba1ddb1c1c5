import { addEndpoints } from "../../../store/api";

export const { useSwapsQuery } = addEndpoints([], (build) => ({
  swaps: build.query({
    query: (params) => ({ url: "/routes/swaps", params }),
    transformResponse: ({ venues }) => venues,
  }),
}));
