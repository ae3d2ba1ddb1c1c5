import { toFormFile } from "../../device/formFile";
import { addEndpoints } from "../api";

const UPLOAD_TIMEOUT_MS = 120_000;

export const PHOTO_LOST = "That photo can't be opened. Add it again.";

/** The options of a mutation that sends `{photo, fields, onProgress}` as a multipart form. */
export const receiptUpload = (requestFor) => ({
  queryFn: async (upload, _api, _options, send) => {
    const file = await toFormFile(upload.photo);
    if (!file) return { error: { code: "photo_lost", message: PHOTO_LOST } };

    const data = new FormData();
    for (const [name, value] of Object.entries(upload.fields ?? {}))
      data.append(name, String(value));
    data.append("receipt", file);
    return send({
      ...requestFor(upload),
      data,
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: ({ progress = 0 }) => upload.onProgress(progress),
    });
  },
  invalidatesTags: (_, error) => (error?.code === "offline" ? [] : ["Review"]),
});

const reviewsApi = addEndpoints(["Review", "Venue", "Block"], (build) => ({
  ownReview: build.query({
    query: (id) => ({ url: `/reviews/${id}` }),
    keepUnusedDataFor: 0,
  }),
  reviewStanding: build.query({
    query: (venueId) => ({
      url: `/venues/${encodeURIComponent(venueId)}/my-review`,
    }),
    providesTags: ["Review"],
  }),
  deleteReview: build.mutation({
    query: (id) => ({ method: "delete", url: `/reviews/${id}` }),
    invalidatesTags: ["Review", "Venue"],
  }),
  report: build.mutation({
    query: (data) => ({ method: "post", url: "/reports", data }),
  }),
  // Any list that leaves out blocked authors provides "Block".
  blockAuthor: build.mutation({
    query: (data) => ({ method: "post", url: "/blocks", data }),
    invalidatesTags: ["Block"],
  }),
}));

export const {
  useBlockAuthorMutation,
  useDeleteReviewMutation,
  useOwnReviewQuery,
  useReportMutation,
  useReviewStandingQuery,
} = reviewsApi;

export const reviewDecided = () =>
  reviewsApi.util.invalidateTags(["Review", "Venue"]);
