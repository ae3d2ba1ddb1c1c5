import { addEndpoints, pagedBy } from "../../../store/api";

export const { useEditorsVenuesInfiniteQuery } = addEndpoints(
  ["Venue"],
  (build) => ({
    editorsVenues: build.infiniteQuery({
      ...pagedBy((params) => ({ url: "/editor/venues", params })),
      providesTags: ["Venue"],
    }),
  }),
);
