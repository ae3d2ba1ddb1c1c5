import { addEndpoints } from "../../../store/api";
import { receiptUpload } from "../../../store/reviews/reviewsApi";

export const { useSendReviewMutation } = addEndpoints(["Review"], (build) => ({
  sendReview: build.mutation(
    receiptUpload(() => ({ method: "post", url: "/reviews" })),
  ),
}));
