import { useSelector } from "react-redux";
import QueryState from "../../../components/molecules/QueryState/QueryState";
import Screen from "../../../components/molecules/Screen/Screen";
import { selectIsOnline } from "../../../store/connection";
import { useReviewStandingQuery } from "../../../store/reviews/reviewsApi";
import useUpload from "../../../utils/useUpload";
import useVenue from "../../../utils/useVenue";
import AlreadyReviewed from "./AlreadyReviewed";
import { useSendReviewMutation } from "./api";
import ReviewForm from "./ReviewForm";

const WriteReview = ({ route }) => {
  const { venueId } = route.params;
  const { venue, query } = useVenue(venueId);
  const isOnline = useSelector(selectIsOnline);
  const standing = useReviewStandingQuery(venueId, {
    refetchOnMountOrArgChange: true,
  });
  const upload = useUpload(useSendReviewMutation(), "Send review");

  if (!venue || (standing.isLoading && isOnline)) {
    return (
      <Screen title="Write a review">
        <QueryState query={venue ? standing : query} />
      </Screen>
    );
  }
  if (standing.currentData?.nextReviewOn)
    return <AlreadyReviewed venue={venue} {...standing.currentData} />;
  if (upload.sent)
    return <AlreadyReviewed venue={venue} review={upload.sent} />;
  return <ReviewForm venue={venue} upload={upload} />;
};

export default WriteReview;
