import { DAYS_BETWEEN_REVIEWS } from "@morselway/rules/reviews/limits";
import { useNavigation } from "@react-navigation/native";
import Button from "../../../components/atoms/Button/Button";
import Text from "../../../components/atoms/Text/Text";
import Notice from "../../../components/molecules/Notice/Notice";
import OwnReviewCard from "../../../components/molecules/OwnReviewCard/OwnReviewCard";
import Screen from "../../../components/molecules/Screen/Screen";
import { formatDay } from "../../../utils/formatDay";

const AlreadyReviewed = ({ venue, review, nextReviewOn }) => {
  const navigation = useNavigation();
  const footer = (
    <>
      <Button
        title="Done"
        onPress={() => navigation.popTo("VenueDetail", { id: venue.id })}
      />
      <Button
        title="My reviews"
        variant="plain"
        onPress={() => navigation.replace("MyReviews")}
      />
    </>
  );
  return (
    <Screen title="Your review" footer={footer}>
      <Text variant="title" role="heading" aria-level={2}>
        {venue.name}
      </Text>
      {review && <OwnReviewCard review={review} />}
      {nextReviewOn && (
        <Notice
          icon="calendar"
          text={`You can review a place once every ${DAYS_BETWEEN_REVIEWS} days, and this one again from ${formatDay(nextReviewOn)}.`}
        />
      )}
    </Screen>
  );
};

export default AlreadyReviewed;
