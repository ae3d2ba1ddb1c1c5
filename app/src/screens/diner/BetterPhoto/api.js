import { addEndpoints } from "../../../store/api";
import { receiptUpload } from "../../../store/reviews/reviewsApi";

export const { useReplaceReceiptMutation } = addEndpoints(
  ["Review"],
  (build) => ({
    replaceReceipt: build.mutation(
      receiptUpload(({ id }) => ({
        method: "put",
        url: `/reviews/${encodeURIComponent(id)}/receipt`,
      })),
    ),
  }),
);
