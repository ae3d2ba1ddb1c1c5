import { STOPS } from "@morselway/rules/routes/vocabulary";
import { useDispatch, useSelector } from "react-redux";
import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import CardList from "../../../components/molecules/CardList/CardList";
import QueryState from "../../../components/molecules/QueryState/QueryState";
import RouteCard from "../../../components/molecules/RouteCard/RouteCard";
import Screen from "../../../components/molecules/Screen/Screen";
import VenueRow from "../../../components/molecules/VenueRow/VenueRow";
import { draftOpened, stopAt } from "../../../store/routes/draft";
import { selectOwnRoutes } from "../../../store/routes/knownRoutes";
import { useOwnRoutesQuery } from "../../../store/routes/routesApi";
import { saveRoute } from "../../../store/routes/routeWrites";
import nearestRoutes from "../../../utils/nearestRoutes";
import { showNotice } from "../../../utils/toast";
import useVenue from "../../../utils/useVenue";

const obstacleIn = ({ stops }, venue) => {
  if (stops.some(({ venueId }) => venueId === venue.id))
    return `${venue.name} is already on this route.`;
  return stops.length >= STOPS.max
    ? `This route is full, with ${STOPS.max} stops.`
    : null;
};

const AddToRoute = ({ navigation, route: { params } }) => {
  const dispatch = useDispatch();
  const { venue, query: venueQuery } = useVenue(params.venueId);
  const routes = useSelector(selectOwnRoutes);
  const query = useOwnRoutesQuery();

  const startRoute = () => {
    dispatch(draftOpened({ stops: [{ venue }] }));
    navigation.replace("RouteEditor");
  };
  const addTo = (route) => {
    dispatch(
      saveRoute({ ...route, stops: [...route.stops, stopAt(venue)] }, route),
    );
    showNotice(`Added to “${route.title}” as stop ${route.stops.length + 1}.`);
    navigation.goBack();
  };
  const renderRoute = (route) => {
    const obstacle = obstacleIn(route, venue);
    return (
      <RouteCard
        route={route}
        note={obstacle}
        onPress={obstacle ? undefined : () => addTo(route)}
      />
    );
  };

  return (
    <Screen fixed title="Add to route">
      {venue ? (
        <CardList
          singleColumn
          items={nearestRoutes(routes, venue)}
          query={query}
          renderItem={renderRoute}
          sectionOf={() => "Or add it to one of yours"}
          header={
            <Card>
              <VenueRow venue={venue} />
              <Button
                icon="add"
                title="Start a new route here"
                onPress={startRoute}
              />
            </Card>
          }
        />
      ) : (
        <QueryState query={venueQuery} />
      )}
    </Screen>
  );
};

export default AddToRoute;
