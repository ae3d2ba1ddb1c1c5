import { describeLeg } from "@morselway/rules/routes/wording";
import { useState } from "react";
import { View } from "react-native";
import { MODE_ICONS } from "../../../utils/routeLooks";
import Icon from "../../atoms/Icon/Icon";
import Text from "../../atoms/Text/Text";
import Touchable from "../../atoms/Touchable/Touchable";
import Directions from "../Directions/Directions";
import useStyles from "./styles";
import TimeColumn from "./TimeColumn";

const LegRow = ({ route, stop }) => {
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  const summary =
    route.legs?.length > 0 ? describeLeg(stop.leg) : "Directions pending";

  return (
    <>
      <Touchable
        label={`${summary}, to ${stop.venue.name}`}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={styles.leg}
      >
        <TimeColumn />
        <View style={styles.thread} />
        <Icon name={MODE_ICONS[route.mode]} tone="muted" size={16} />
        <Text variant="small" tone="muted">
          {summary}
        </Text>
        <Icon
          name={isOpen ? "chevron-up" : "chevron-down"}
          tone="muted"
          size={15}
        />
      </Touchable>
      {isOpen && (
        <View style={styles.directions}>
          <Directions route={route} stop={stop} />
        </View>
      )}
    </>
  );
};

export default LegRow;
