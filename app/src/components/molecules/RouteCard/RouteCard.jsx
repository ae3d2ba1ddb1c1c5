import { formatDistance, formatDuration } from "@morselway/rules/measures";
import { THEMES } from "@morselway/rules/routes/themes";
import { TRAVEL_MODES, VISIBILITIES } from "@morselway/rules/routes/vocabulary";
import { joinFacts } from "@morselway/rules/routes/wording";
import { isOwn } from "../../../store/routes/knownRoutes";
import { routeKey } from "../../../store/routes/routeWrites";
import { useTheme } from "../../../theme/ThemeProvider";
import {
  MODE_ICONS,
  THEME_TILES,
  VISIBILITY_ICONS,
} from "../../../utils/routeLooks";
import Card from "../../atoms/Card/Card";
import Gradient from "../../atoms/Gradient/Gradient";
import Icon from "../../atoms/Icon/Icon";
import Pill from "../../atoms/Pill/Pill";
import Row from "../../atoms/Row/Row";
import Stack from "../../atoms/Stack/Stack";
import SyncBadge from "../../atoms/SyncBadge/SyncBadge";
import Text from "../../atoms/Text/Text";
import useStyles from "./styles";

/** A `route` in a list. A `note` takes the place of its stops' names. */
const RouteCard = ({ route, note, ...props }) => {
  const styles = useStyles();
  const { colours } = useTheme();
  const { icon, gradient } = THEME_TILES[route.theme];
  const { distanceMeters, visibility } = route;

  return (
    <Card edge testID="route-card" style={styles.card} {...props}>
      <Row gap={10}>
        <Gradient
          colours={colours.tiles[gradient]}
          direction="diagonal"
          style={styles.tile}
        >
          <Icon name={icon} tone="white" size={26} />
        </Gradient>
        <Stack gap={1} grow>
          <Text variant="heading" numberOfLines={2}>
            {route.title}
          </Text>
          <Text variant="small" tone="muted">
            {joinFacts(
              THEMES[route.theme],
              route.district,
              distanceMeters && formatDistance(distanceMeters),
            )}
          </Text>
        </Stack>
      </Row>
      <Text variant="small" tone="muted" numberOfLines={2}>
        {note ?? route.stopNames.join(" › ")}
      </Text>
      <Row wrap gap={6}>
        <Pill icon="flag-outline" title={`${route.stopCount} stops`} />
        <Pill
          icon="time-outline"
          title={formatDuration(route.durationSeconds)}
        />
        {route.mode === "drive" && (
          <Pill icon={MODE_ICONS.drive} title={TRAVEL_MODES.drive} />
        )}
        {isOwn(route) ? (
          <Pill
            tone="muted"
            icon={VISIBILITY_ICONS[visibility]}
            title={VISIBILITIES[visibility]}
          />
        ) : (
          route.authorName && (
            <Pill tone="muted" icon="person-outline" title={route.authorName} />
          )
        )}
        <SyncBadge writeKey={routeKey(route.id)} />
      </Row>
    </Card>
  );
};

export default RouteCard;
