import { followRoute } from "@morselway/rules/routes/follow";
import { useState } from "react";
import { useDispatch } from "react-redux";
import Button from "../../../components/atoms/Button/Button";
import Row from "../../../components/atoms/Row/Row";
import SectionTitle from "../../../components/atoms/SectionTitle/SectionTitle";
import ConfirmDialog from "../../../components/molecules/ConfirmDialog/ConfirmDialog";
import QueryState from "../../../components/molecules/QueryState/QueryState";
import RouteMap from "../../../components/molecules/RouteMap/RouteMap";
import Screen from "../../../components/molecules/Screen/Screen";
import { setVisited, stopFollowing } from "../../../store/routes/routeWrites";
import useFoodRoute from "../../../utils/useFoodRoute";
import Checklist, { STATE_TONES } from "./Checklist";
import Finish from "./Finish";
import NextStop from "./NextStop";
import useStyles from "./styles";
import useMovingPosition from "./useMovingPosition";

const FollowRoute = ({ navigation, route: { params } }) => {
  const styles = useStyles();
  const dispatch = useDispatch();
  const here = useMovingPosition();
  const { route, query } = useFoodRoute(params);
  const [isEnding, setEnding] = useState(false);
  if (!route) {
    return (
      <Screen title="Follow a route">
        <QueryState query={query} />
      </Screen>
    );
  }

  const visited = route.progress?.visitedVenueIds ?? [];
  const { stops, next, visitedCount, stopCount } = followRoute(route, visited);
  const mark = (venueId, isVisited) =>
    dispatch(setVisited(route, venueId, isVisited));
  const end = () => {
    navigation.goBack();
    dispatch(stopFollowing(route));
  };
  const footer = (
    <Row>
      {visitedCount > 0 && (
        <Button
          variant="outline"
          title="Undo"
          onPress={() => mark(visited[visited.length - 1], false)}
        />
      )}
      <Button
        icon="checkmark"
        title={next ? "Mark visited" : "Finish"}
        onPress={next ? () => mark(next.venueId, true) : end}
        style={styles.main}
      />
    </Row>
  );

  if (!next) {
    return (
      <Screen title={route.title} footer={footer}>
        <Finish
          route={route}
          stops={stops.filter(({ state }) => state === "visited")}
        />
      </Screen>
    );
  }
  return (
    <Screen title={route.title} footer={footer}>
      <RouteMap
        route={route}
        focus={next.order}
        toneOf={(order) => STATE_TONES[stops[order].state]}
        here={here}
      />
      <NextStop route={route} stop={next} />
      <SectionTitle>
        {visitedCount} of {stopCount} visited
      </SectionTitle>
      <Checklist stops={stops} onMark={mark} />
      <Button
        variant="plain"
        tone="danger"
        title="End this route"
        onPress={() => setEnding(true)}
      />
      {isEnding && (
        <ConfirmDialog
          danger
          icon="flag-outline"
          title="End this route?"
          text="Your visits will be cleared. To carry on later, just go back instead."
          confirmTitle="End route"
          onConfirm={end}
          onCancel={() => setEnding(false)}
        />
      )}
    </Screen>
  );
};

export default FollowRoute;
