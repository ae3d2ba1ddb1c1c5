import { addEndpoints, pagedBy } from "../../../store/api";

const CHANGED_BY_A_DECISION = ["Desk", "Review", "Route", "Venue"];

export const { useDecideReportMutation, useReportsInfiniteQuery } =
  addEndpoints(CHANGED_BY_A_DECISION, (build) => ({
    reports: build.infiniteQuery({
      ...pagedBy(() => ({ url: "/editor/reports" })),
      providesTags: ["Desk"],
    }),
    decideReport: build.mutation({
      query: ({ id, ...data }) => ({
        method: "post",
        url: `/editor/reports/${id}/decision`,
        data,
      }),
      invalidatesTags: CHANGED_BY_A_DECISION,
    }),
  }));
