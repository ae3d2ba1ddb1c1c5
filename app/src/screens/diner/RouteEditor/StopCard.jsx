import { stayMinutesAt } from "@morselway/rules/routes/stays";
import { describeStop } from "@morselway/rules/routes/wording";
import { View } from "react-native";
import Card from "../../../components/atoms/Card/Card";
import IconButton from "../../../components/atoms/IconButton/IconButton";
import Stack from "../../../components/atoms/Stack/Stack";
import StopNumber from "../../../components/atoms/StopNumber/StopNumber";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import useStyles from "./styles";

const StopCard = ({
  stop,
  order,
  moves,
  isLifted,
  onDrag,
  onOpen,
  onRemove,
}) => {
  const styles = useStyles();
  const { name } = stop.venue;
  return (
    <View style={styles.slot}>
      <Card
        testID={isLifted ? "lifted-stop" : "draft-stop"}
        style={[styles.stop, isLifted && styles.lifted]}
      >
        <IconButton
          testID="drag-handle"
          icon="reorder-three"
          aria-hidden
          tabIndex={-1}
          onPressIn={onDrag}
          style={styles.handle}
        />
        <Stack grow>
          <ListRow
            leading={<StopNumber order={order} />}
            title={name}
            detail={
              stop.venue.status === "closed_for_good"
                ? "Closed"
                : describeStop({ ...stop, stayMinutes: stayMinutesAt(stop) })
            }
            accessibilityHint="Changes its stay or its place in the order"
            accessibilityActions={moves
              .filter(({ disabled }) => !disabled)
              .map(({ title }) => ({ name: title, label: title }))}
            onAccessibilityAction={({ nativeEvent }) =>
              moves
                .find(({ title }) => title === nativeEvent.actionName)
                ?.onPress()
            }
            onPress={onOpen}
          />
        </Stack>
        <IconButton
          icon="trash-outline"
          label={`Remove ${name}`}
          onPress={onRemove}
        />
      </Card>
    </View>
  );
};

export default StopCard;
