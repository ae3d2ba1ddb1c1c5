import { addEndpoints, pagedBy } from "../api";

const post = (url) => (data) => ({ url, method: "POST", data });

export const {
  useConfirmScanMutation,
  usePreviewScanMutation,
  useRedeemedTodayInfiniteQuery,
} = addEndpoints(["Redemption", "Member"], (build) => ({
  previewScan: build.mutation({
    query: post("/redemptions/preview"),
    invalidatesTags: ["Redemption"],
  }),
  confirmScan: build.mutation({
    query: post("/redemptions"),
    invalidatesTags: ["Redemption"],
  }),
  redeemedToday: build.infiniteQuery({
    ...pagedBy(() => ({ url: "/redemptions/today" })),
    providesTags: ["Redemption", "Member"],
  }),
}));
