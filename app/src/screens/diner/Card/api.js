import { addEndpoints, pagedBy } from "../../../store/api";

export const {
  useLatestPerkQuery,
  useNearbyPerksInfiniteQuery,
  usePerkHistoryInfiniteQuery,
} = addEndpoints(["Venue"], (build) => ({
  nearbyPerks: build.infiniteQuery({
    ...pagedBy((params) => ({ url: "/perks", params })),
    providesTags: ["Venue"],
  }),
  // Its argument is how many there are, so each new one reloads the list.
  perkHistory: build.infiniteQuery(pagedBy(() => ({ url: "/redemptions" }))),
  latestPerk: build.query({
    query: () => ({ url: "/redemptions", params: { limit: 1 } }),
    transformResponse: ({ redemptions: [latest], total }) => ({
      latest,
      total,
    }),
  }),
}));
