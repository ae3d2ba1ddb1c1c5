import { describeStop } from "@morselway/rules/routes/wording";
import useOpenVenue from "../../../utils/useOpenVenue";
import Button from "../../atoms/Button/Button";
import PerkPill from "../../atoms/PerkPill/PerkPill";
import Row from "../../atoms/Row/Row";
import StopNumber from "../../atoms/StopNumber/StopNumber";
import Text from "../../atoms/Text/Text";
import Touchable from "../../atoms/Touchable/Touchable";
import useStyles from "./styles";
import TimeColumn from "./TimeColumn";

const StopRow = ({ stop, onSwap }) => {
  const styles = useStyles();
  const openVenue = useOpenVenue();
  const { venue, problem, skipped } = stop;
  const troubledTone = skipped ? "muted" : "perk";

  return (
    <Row testID="timetable-stop">
      <TimeColumn>{stop.arrivalTime}</TimeColumn>
      <StopNumber order={stop.order} tone={problem ? troubledTone : "brand"} />
      <Row wrap gap={4} style={styles.rest}>
        <Touchable onPress={() => openVenue(venue)} style={styles.place}>
          <Text variant="label">{venue.name}</Text>
          <Text
            variant="small"
            tone={problem ? "perk" : "muted"}
            bold={Boolean(problem)}
          >
            {problem?.text ?? describeStop(stop)}
          </Text>
          {venue.perk && !problem && (
            <Row style={styles.perk}>
              <PerkPill venue={venue} />
            </Row>
          )}
        </Touchable>
        {problem && onSwap && (
          <Button
            compact
            title="Swap"
            label={`Swap ${venue.name}`}
            onPress={() => onSwap(stop)}
          />
        )}
      </Row>
    </Row>
  );
};

export default StopRow;
