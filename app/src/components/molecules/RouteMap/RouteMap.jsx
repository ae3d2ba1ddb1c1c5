import { legPoints } from "@morselway/rules/routes/legs";
import { pathOf } from "@morselway/rules/routes/path";
import MapView from "../MapView/MapView";
import useStyles from "./styles";

/**
 * A `route`'s numbered stops and path, or nothing where there is no map.
 * toneOf: optional `(order) => tone` for a pin
 * focus:  the order of a stop to highlight and zoom to, with the leg that leads there
 */
const RouteMap = ({ route, toneOf, focus, style, ...props }) => {
  const styles = useStyles();
  const stops = pathOf(route).map((stop) => ({
    ...stop,
    points: stop.leg ? legPoints(stop.leg) : [],
    isInView: (focus ?? stop.order) === stop.order,
  }));

  return (
    <MapView
      pins={stops.map(({ venue: { id, lat, lng, name }, order, skipped }) => ({
        id,
        lat,
        lng,
        title: `Stop ${order + 1}: ${name}`,
        text: String(order + 1),
        tone: skipped ? "muted" : toneOf?.(order),
        large: order === focus,
      }))}
      paths={stops
        .filter(({ leg }) => leg)
        .sort((a, b) => a.isInView - b.isInView)
        .map(({ points, leg, isInView }) => ({
          points,
          dashed: leg.estimated,
          tone: isInView ? "brand" : "control",
        }))}
      fit={stops
        .filter(({ isInView }) => isInView)
        .flatMap(({ venue, points }) => [venue, ...points])}
      style={[styles.map, style]}
      {...props}
    />
  );
};

export default RouteMap;
