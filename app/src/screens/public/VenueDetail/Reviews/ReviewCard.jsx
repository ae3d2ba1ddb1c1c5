import Avatar from "../../../../components/atoms/Avatar/Avatar";
import Card from "../../../../components/atoms/Card/Card";
import IconButton from "../../../../components/atoms/IconButton/IconButton";
import Pill from "../../../../components/atoms/Pill/Pill";
import Row from "../../../../components/atoms/Row/Row";
import ListRow from "../../../../components/molecules/ListRow/ListRow";
import ReviewBody from "../../../../components/molecules/ReviewBody/ReviewBody";
import { formatMonth } from "../../../../utils/formatDay";

const ReviewCard = ({ review, onReport }) => {
  const { authorName, mine, visitedIn } = review;
  return (
    <Card testID="review">
      <ListRow
        leading={<Avatar name={authorName} />}
        title={mine ? `${authorName} (you)` : authorName}
        detail={`Ate here in ${formatMonth(visitedIn)}`}
      >
        {!mine && (
          <IconButton
            icon="flag-outline"
            label={`Report or block ${authorName}`}
            onPress={onReport}
          />
        )}
      </ListRow>
      <ReviewBody review={review} />
      <Row>
        <Pill title="Receipt checked" icon="checkmark-circle" tone="verified" />
      </Row>
    </Card>
  );
};

export default ReviewCard;
