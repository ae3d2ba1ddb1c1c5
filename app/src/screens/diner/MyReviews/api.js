import { addEndpoints, pagedBy } from "../../../store/api";

export const { useMyReviewsInfiniteQuery } = addEndpoints(
  ["Review"],
  (build) => ({
    myReviews: build.infiniteQuery({
      ...pagedBy(() => ({ url: "/reviews" })),
      providesTags: ["Review"],
    }),
  }),
);
