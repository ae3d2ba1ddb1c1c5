import { addEndpoints } from "../../../store/api";

export const { useShortestOrderMutation } = addEndpoints([], (build) => ({
  shortestOrder: build.mutation({
    query: ({ mode, stops }) => ({
      method: "POST",
      url: "/routes/shortest-order",
      data: { mode, stops: stops.map(({ venueId }) => ({ venueId })) },
    }),
  }),
}));
