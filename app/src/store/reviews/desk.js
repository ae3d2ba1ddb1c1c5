import { addEndpoints } from "../api";

export const { useDeskCountsQuery } = addEndpoints(["Desk"], (build) => ({
  deskCounts: build.query({
    query: () => ({ url: "/editor/desk" }),
    providesTags: ["Desk"],
  }),
}));
