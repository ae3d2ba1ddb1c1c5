import { DAYS_BETWEEN_REVIEWS } from "@morselway/rules/reviews/limits";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useDeleteReviewMutation } from "../../../store/reviews/reviewsApi";
import { showError, showNotice } from "../../../utils/toast";
import Button from "../../atoms/Button/Button";
import Card from "../../atoms/Card/Card";
import IconButton from "../../atoms/IconButton/IconButton";
import ConfirmDialog from "../ConfirmDialog/ConfirmDialog";
import ListRow from "../ListRow/ListRow";
import ReviewBody from "../ReviewBody/ReviewBody";
import describeStatus from "./describeStatus";
import useVerdictWatch from "./useVerdictWatch";

/** The diner's own `review`, whose status follows the server's. `children` go on top. */
const OwnReviewCard = ({ review, children }) => {
  const navigation = useNavigation();
  const [isAsking, setAsking] = useState(false);
  const [deleteReview, deleting] = useDeleteReviewMutation();
  useVerdictWatch(review);

  const confirmDeletion = async () => {
    const { error } = await deleteReview(review.id);
    setAsking(false);
    if (error) showError(error.message);
    else showNotice("Review deleted.");
  };

  return (
    <Card edge testID="own-review">
      {children}
      <ListRow aria-live="polite" {...describeStatus(review)}>
        <IconButton
          icon="trash-outline"
          label={`Delete your review of ${review.venueName}`}
          onPress={() => setAsking(true)}
        />
      </ListRow>
      <ReviewBody review={review} />
      {review.takesBetterPhoto && (
        <Button
          title="Send a better photo"
          icon="camera-outline"
          variant="outline"
          onPress={() => navigation.navigate("BetterPhoto", { id: review.id })}
        />
      )}
      {isAsking && (
        <ConfirmDialog
          danger
          icon="trash-outline"
          title="Delete this review?"
          text={`Its receipt is deleted too. It still counts as your one review of this place in ${DAYS_BETWEEN_REVIEWS} days.`}
          confirmTitle="Delete review"
          busy={deleting.isLoading}
          onConfirm={confirmDeletion}
          onCancel={() => setAsking(false)}
        />
      )}
    </Card>
  );
};

export default OwnReviewCard;
