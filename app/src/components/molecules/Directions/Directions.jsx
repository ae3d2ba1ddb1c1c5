import { formatDistance } from "@morselway/rules/measures";
import { openDirections } from "../../../device/directions";
import Button from "../../atoms/Button/Button";
import Icon from "../../atoms/Icon/Icon";
import Row from "../../atoms/Row/Row";
import Stack from "../../atoms/Stack/Stack";
import Text from "../../atoms/Text/Text";
import useStyles from "./styles";

const TURN_ICONS = {
  start: "navigate-outline",
  straight: "arrow-up",
  left: "arrow-back",
  right: "arrow-forward",
  back: "return-down-back",
  roundabout: "sync",
  arrive: "flag-outline",
};

/** The written way along `route` to one `stop` of its path, and the hand-off to the maps app. */
const Directions = ({ route, stop: { leg, venue } }) => {
  const styles = useStyles();
  return (
    <Stack gap={8}>
      {leg?.estimated && (
        <Text variant="small" tone="muted">
          {route.legs?.length > 0
            ? "We have no streets for this leg, so it is measured as a straight line."
            : "Directions pending. They arrive once this route has synced."}
        </Text>
      )}
      {leg?.steps.map(({ turn, text, meters }, index) => (
        <Row key={index} accessible>
          <Icon name={TURN_ICONS[turn]} tone="brand" size={17} />
          <Text variant="small" style={styles.instruction}>
            {text}
          </Text>
          {meters > 0 && (
            <Text variant="caption" tone="muted">
              {formatDistance(meters)}
            </Text>
          )}
        </Row>
      ))}
      <Button
        compact
        variant="outline"
        icon="map-outline"
        title="Open in Maps"
        onPress={() => openDirections(venue, route.mode)}
      />
    </Stack>
  );
};

export default Directions;
