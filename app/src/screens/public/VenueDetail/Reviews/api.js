import { addEndpoints, pagedBy } from "../../../../store/api";

const PAGE_SIZE = 10;

export const { useVenueReviewsInfiniteQuery } = addEndpoints(
  ["Review", "Block"],
  (build) => ({
    venueReviews: build.infiniteQuery({
      ...pagedBy((venueId) => ({
        url: `/venues/${encodeURIComponent(venueId)}/reviews`,
        params: { limit: PAGE_SIZE },
      })),
      providesTags: ["Review", "Block"],
    }),
  }),
);
