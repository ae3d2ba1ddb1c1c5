import { describeOpenState } from "@morselway/rules/venues/hoursText";
import useNow from "../../../utils/useNow";
import useVenueFacts from "../../../utils/useVenueFacts";
import Row from "../../atoms/Row/Row";
import Text from "../../atoms/Text/Text";
import useStyles from "./styles";

const OpenState = ({ venue }) => {
  const { state, label, detail } = describeOpenState(venue, useNow());
  if (state === "open") {
    return (
      <Text variant="small" tone="verified" bold>
        Open
      </Text>
    );
  }
  const isShutDown = venue.status !== "open";
  return (
    <Text
      variant="small"
      tone={isShutDown ? "danger" : "muted"}
      bold={isShutDown}
    >
      {detail?.replace("opens", "Opens") ?? label}
    </Text>
  );
};

const Facts = ({ venue }) => {
  const styles = useStyles();
  const facts = useVenueFacts(venue);
  return (
    <Row gap={0} wrap style={styles.facts}>
      <Text variant="small" tone="muted" style={styles.beforeDot}>
        {facts}
      </Text>
      <Row gap={0} style={styles.fromDot}>
        <Text
          variant="small"
          tone="muted"
          centred
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.dot}
        >
          {" · "}
        </Text>
        <OpenState venue={venue} />
      </Row>
    </Row>
  );
};

export default Facts;
