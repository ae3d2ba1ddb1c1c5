import {
  appRatingText,
  externalRatingText,
} from "@morselway/rules/venueWording";
import Icon from "../../atoms/Icon/Icon";
import Row from "../../atoms/Row/Row";
import Text from "../../atoms/Text/Text";
import useStyles from "./styles";

const Rating = ({ icon, iconTone, tone, value, text }) => (
  <Row gap={4}>
    {value !== null && <Icon name={icon} tone={iconTone} size={14} />}
    <Text variant="caption" tone="muted">
      {value !== null && (
        <>
          <Text variant="caption" tone={tone} bold>
            {value.toFixed(1)}
          </Text>
          {" · "}
        </>
      )}
      {text}
    </Text>
  </Row>
);

const Ratings = ({ venue }) => {
  const styles = useStyles();
  const verified =
    venue.appRating === null
      ? appRatingText(venue)
      : `${venue.verifiedCount} verified`;
  return (
    <Row spread wrap style={styles.ratings}>
      <Rating
        icon="receipt"
        iconTone="verified"
        tone="verified"
        value={venue.appRating}
        text={verified}
      />
      <Rating
        icon="star"
        iconTone="star"
        value={venue.externalRating}
        text={externalRatingText(venue)}
      />
    </Row>
  );
};

export default Ratings;
