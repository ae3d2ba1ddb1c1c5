import { THEMES } from "@morselway/rules/routes/themes";
import {
  buildTimetable,
  startInstant,
} from "@morselway/rules/routes/timetable";
import { VISIBILITIES } from "@morselway/rules/routes/vocabulary";
import { dayName, joinFacts } from "@morselway/rules/routes/wording";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useDispatch } from "react-redux";
import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import Stack from "../../../components/atoms/Stack/Stack";
import SyncBadge from "../../../components/atoms/SyncBadge/SyncBadge";
import Text from "../../../components/atoms/Text/Text";
import Touchable from "../../../components/atoms/Touchable/Touchable";
import Notice from "../../../components/molecules/Notice/Notice";
import RouteMap from "../../../components/molecules/RouteMap/RouteMap";
import RouteTotals from "../../../components/molecules/RouteTotals/RouteTotals";
import Sheet from "../../../components/molecules/Sheet/Sheet";
import StartPicker from "../../../components/molecules/StartPicker/StartPicker";
import Timetable from "../../../components/molecules/Timetable/Timetable";
import { isOwn } from "../../../store/routes/knownRoutes";
import { routeKey, saveRoute } from "../../../store/routes/routeWrites";
import useStyles from "./styles";
import SwapSheet from "./SwapSheet";
import useStart from "./useStart";

const originOf = (route) => {
  if (route.curated) return "Curated";
  return isOwn(route)
    ? VISIBILITIES[route.visibility]
    : `by ${route.authorName}`;
};

/** The map, totals and timetable, for the start in the screen's params. */
const Outing = ({ route }) => {
  const styles = useStyles();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const start = useStart(route);
  const startsAt = startInstant(route, start);
  const timetable = buildTimetable(route, startsAt);
  const [isPicking, setPicking] = useState(false);
  const [swapping, setSwapping] = useState(null);
  const stopPicking = () => {
    setPicking(false);
    if (isOwn(route) && start.time !== route.startTime)
      dispatch(saveRoute({ ...route, startTime: start.time }, route));
  };

  return (
    <>
      <RouteMap
        route={route}
        toneOf={(order) => (timetable[order].problem ? "perk" : "brand")}
        style={styles.map}
      />
      <Stack gap={8}>
        <Text variant="small" tone="muted">
          {joinFacts(THEMES[route.theme], route.district, originOf(route))}
        </Text>
        <RouteTotals route={route}>
          <SyncBadge writeKey={routeKey(route.id)} />
        </RouteTotals>
      </Stack>
      {route.withdrawn && (
        <Notice
          tone="perk"
          text="Our editors took this route out of the community after a report. Only you can see it."
        />
      )}
      <Card>
        <Touchable onPress={() => setPicking(true)} style={styles.start}>
          <Text variant="label">
            {dayName(start.date, start.today)}, from {start.time}
          </Text>
          <Text variant="label" tone="brand">
            Change
          </Text>
        </Touchable>
        <Timetable route={route} startsAt={startsAt} onSwap={setSwapping} />
      </Card>
      {isPicking && (
        <Sheet
          title="When do you set off?"
          onClose={stopPicking}
          footer={<Button title="Done" onPress={stopPicking} />}
        >
          <StartPicker
            today={start.today}
            value={start}
            onChange={navigation.setParams}
          />
        </Sheet>
      )}
      {swapping && (
        <SwapSheet
          route={route}
          stop={swapping}
          onClose={() => setSwapping(null)}
        />
      )}
    </>
  );
};

export default Outing;
