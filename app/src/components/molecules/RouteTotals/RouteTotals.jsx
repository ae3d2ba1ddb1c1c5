import { formatDuration } from "@morselway/rules/measures";
import { travelledLegs } from "@morselway/rules/routes/path";
import { routeTotals } from "@morselway/rules/routes/timetable";
import { describeLeg } from "@morselway/rules/routes/wording";
import { MODE_ICONS } from "../../../utils/routeLooks";
import Pill from "../../atoms/Pill/Pill";
import Row from "../../atoms/Row/Row";

/** A `route`'s stops, travel and whole duration, as pills. `children` join them. */
const RouteTotals = ({ route, children }) => {
  const { meters, travelSeconds, durationSeconds } = routeTotals(route);
  const estimated = travelledLegs(route).some((leg) => leg.estimated);
  return (
    <Row wrap gap={6}>
      <Pill icon="flag-outline" title={`${route.stops.length} stops`} />
      <Pill
        icon={MODE_ICONS[route.mode]}
        title={describeLeg({ meters, seconds: travelSeconds, estimated })}
      />
      <Pill
        icon="time-outline"
        title={`${formatDuration(durationSeconds)} in all`}
      />
      {children}
    </Row>
  );
};

export default RouteTotals;
