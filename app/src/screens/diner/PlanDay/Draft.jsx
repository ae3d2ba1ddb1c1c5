import { weekdayOf, WEEKDAYS } from "@morselway/rules/venues/clock";
import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import Row from "../../../components/atoms/Row/Row";
import Text from "../../../components/atoms/Text/Text";
import Notice from "../../../components/molecules/Notice/Notice";
import RouteMap from "../../../components/molecules/RouteMap/RouteMap";
import RouteTotals from "../../../components/molecules/RouteTotals/RouteTotals";
import Screen from "../../../components/molecules/Screen/Screen";
import Timetable from "../../../components/molecules/Timetable/Timetable";
import useOpenRouteEditor from "../../../utils/useOpenRouteEditor";
import useStyles from "./styles";

const Draft = ({
  planning: { made, error, isPlanning, makeAnother, startOver },
}) => {
  const styles = useStyles();
  const openRouteEditor = useOpenRouteEditor();
  const { plan, wish } = made;
  const { legs, unmet, ...draft } = plan;

  const footer = (
    <>
      {error && <Notice tone="danger" text={error.message} />}
      <Row wrap>
        <Button
          title="Another plan"
          icon="shuffle"
          variant="outline"
          busy={isPlanning}
          onPress={makeAnother}
          style={styles.action}
        />
        <Button
          title="Use this plan"
          icon="checkmark"
          disabled={isPlanning}
          onPress={() => openRouteEditor({ ...draft, date: wish.date })}
          style={styles.action}
        />
      </Row>
    </>
  );
  return (
    <Screen title={plan.title} footer={footer}>
      <RouteMap route={plan} style={styles.map} />
      <RouteTotals route={plan} />
      {unmet.length > 0 && <Notice tone="perk" text={unmet.join("\n")} />}
      <Card>
        <Row spread>
          <Text variant="label">
            {WEEKDAYS[weekdayOf(wish.date)]}, from {plan.startTime}
          </Text>
          <Button
            compact
            variant="plain"
            title="Change"
            disabled={isPlanning}
            onPress={startOver}
          />
        </Row>
        <Timetable route={plan} startsAt={new Date(plan.stops[0].arrivesAt)} />
      </Card>
    </Screen>
  );
};

export default Draft;
