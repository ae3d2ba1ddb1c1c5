import { addEndpoints } from "../../../store/api";

const PHOTO_TIMEOUT_MS = 30_000;

const toDataUri = (bytes) =>
  `data:image/jpeg;base64,${btoa(Array.from(new Uint8Array(bytes), (byte) => String.fromCharCode(byte)).join(""))}`;

export const {
  useDecideReceiptMutation,
  useHeldReceiptQuery,
  useReceiptPhotoQuery,
} = addEndpoints(["Desk", "HeldReceipt", "Review", "Venue"], (build) => ({
  heldReceipt: build.query({
    query: (id) => ({ url: `/editor/receipts/${encodeURIComponent(id)}` }),
    providesTags: ["HeldReceipt"],
    keepUnusedDataFor: 0,
  }),
  // Through the API rather than the image cache, so that no diner's receipt stays on the device.
  receiptPhoto: build.query({
    query: (url) => ({
      url,
      responseType: "arraybuffer",
      timeout: PHOTO_TIMEOUT_MS,
    }),
    transformResponse: toDataUri,
    keepUnusedDataFor: 5,
  }),
  decideReceipt: build.mutation({
    query: ({ id, decision }) => ({
      method: "post",
      url: `/editor/receipts/${id}/decision`,
      data: decision,
    }),
    invalidatesTags: (decided) =>
      decided ? ["Desk", "Review", "Venue"] : ["Desk", "HeldReceipt"],
  }),
}));
