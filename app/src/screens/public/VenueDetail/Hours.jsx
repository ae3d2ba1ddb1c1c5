import {
  describeOpenState,
  describeWeek,
} from "@morselway/rules/venues/hoursText";
import { useState } from "react";
import Icon from "../../../components/atoms/Icon/Icon";
import Row from "../../../components/atoms/Row/Row";
import Text from "../../../components/atoms/Text/Text";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import useNow from "../../../utils/useNow";
import useStyles from "./styles";

const Day = ({ day: { weekday, times, isException }, isToday }) => {
  const styles = useStyles();
  const look = {
    variant: "small",
    tone: isToday ? "ink" : "muted",
    bold: isToday,
  };
  return (
    <Row spread accessible style={styles.day}>
      <Text {...look}>
        {isException ? `${weekday} (special hours)` : weekday}
      </Text>
      <Text {...look} style={styles.times}>
        {times.join("\n")}
      </Text>
    </Row>
  );
};

const Hours = ({ venue }) => {
  const now = useNow();
  const [isExpanded, setExpanded] = useState(false);
  const { state, label, detail } = describeOpenState(venue, now);
  const week = venue.status === "open" && describeWeek(venue, now);
  if (!week) return <ListRow icon="time-outline" title={label} />;

  const title = (
    <>
      <Text variant="label" tone={state === "open" ? "verified" : "ink"}>
        {label}
      </Text>
      {detail && ` · ${detail}`}
    </>
  );
  return (
    <>
      <ListRow
        icon="time-outline"
        title={title}
        detail={`Today: ${week[0].times.join(", ")}`}
        aria-expanded={isExpanded}
        onPress={() => setExpanded(!isExpanded)}
      >
        <Icon
          name={isExpanded ? "chevron-up" : "chevron-down"}
          tone="muted"
          size={18}
        />
      </ListRow>
      {isExpanded &&
        week.map((day, index) => (
          <Day key={day.date} day={day} isToday={index === 0} />
        ))}
    </>
  );
};

export default Hours;
