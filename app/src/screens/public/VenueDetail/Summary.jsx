import {
  appRatingText,
  externalRatingText,
} from "@morselway/rules/venueWording";
import { useNavigation } from "@react-navigation/native";
import Card from "../../../components/atoms/Card/Card";
import Icon from "../../../components/atoms/Icon/Icon";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import Text from "../../../components/atoms/Text/Text";
import Touchable from "../../../components/atoms/Touchable/Touchable";
import { openDirections } from "../../../device/directions";
import useVenueFacts from "../../../utils/useVenueFacts";
import useStyles from "./styles";

const RatingTile = ({ icon, tone, value, text }) => {
  const styles = useStyles();
  const isRated = value !== null;
  const isGreen = isRated && tone === "verified";
  return (
    <Stack
      gap={2}
      grow
      accessible
      style={[styles.ratingTile, isGreen && styles.verifiedTile]}
    >
      <Row gap={5}>
        <Icon
          name={isRated ? icon : `${icon}-outline`}
          tone={isRated ? tone : "muted"}
        />
        {isRated && (
          <Text variant="display" tone={isGreen ? "verified" : "ink"}>
            {value.toFixed(1)}
          </Text>
        )}
      </Row>
      <Text variant="caption" tone={isGreen ? "verified" : "muted"}>
        {text}
      </Text>
    </Stack>
  );
};

const Action = ({ icon, title, onPress }) => {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.action}>
      <Icon name={icon} tone="brand" size={23} />
      <Text variant="caption" tone="brand" bold centred>
        {title}
      </Text>
    </Touchable>
  );
};

const Summary = ({ venue }) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const facts = useVenueFacts(venue);
  const goTo = (screen) => () =>
    navigation.navigate(screen, { venueId: venue.id });
  return (
    <Card>
      <Stack gap={1}>
        <Text variant="display" role="heading">
          {venue.name}
        </Text>
        <Text variant="small" tone="muted">
          {facts}
        </Text>
      </Stack>
      <Row style={styles.ratings}>
        <RatingTile
          icon="receipt"
          tone="verified"
          value={venue.appRating}
          text={appRatingText(venue)}
        />
        <RatingTile
          icon="star"
          tone="star"
          value={venue.externalRating}
          text={externalRatingText(venue)}
        />
      </Row>
      <Row>
        <Action
          icon="navigate-outline"
          title="Directions"
          onPress={() => openDirections(venue)}
        />
        <Action
          icon="create-outline"
          title="Review"
          onPress={goTo("WriteReview")}
        />
        <Action
          icon="add-circle-outline"
          title="Add to route"
          onPress={goTo("AddToRoute")}
        />
      </Row>
    </Card>
  );
};

export default Summary;
