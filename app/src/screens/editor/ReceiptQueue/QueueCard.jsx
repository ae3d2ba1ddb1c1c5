import { DAY_MS } from "@morselway/rules/venues/clock";
import Card from "../../../components/atoms/Card/Card";
import Pill from "../../../components/atoms/Pill/Pill";
import Text from "../../../components/atoms/Text/Text";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import useNow from "../../../utils/useNow";
import useStyles from "./styles";

const describeWait = (ms) => {
  const [days, hours] = [
    Math.floor(ms / DAY_MS),
    Math.floor((24 * ms) / DAY_MS),
  ];
  if (days >= 2) return { title: `${days} days`, tone: "danger" };
  return { title: hours < 1 ? "New" : `${hours} h`, tone: "brand" };
};

const QueueCard = ({
  receipt: { venue, review, holds, submittedAt },
  onPress,
}) => {
  const styles = useStyles();
  const now = useNow();
  return (
    <Card edge onPress={onPress} style={styles.card}>
      <ListRow
        icon="receipt-outline"
        title={venue.name}
        detail={`From ${review.authorName}`}
      >
        <Pill
          icon="time-outline"
          {...describeWait(now - new Date(submittedAt))}
        />
      </ListRow>
      <Text variant="small">{holds.map(({ text }) => text).join(" ")}</Text>
    </Card>
  );
};

export default QueueCard;
