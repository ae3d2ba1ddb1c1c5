import { distanceMeters } from "@morselway/rules/geo";
import { useState } from "react";
import { ScrollView } from "react-native";
import { useSelector } from "react-redux";
import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import IconButton from "../../../components/atoms/IconButton/IconButton";
import Stack from "../../../components/atoms/Stack/Stack";
import MapView from "../../../components/molecules/MapView/MapView";
import QueryState from "../../../components/molecules/QueryState/QueryState";
import VenueCard from "../../../components/molecules/VenueCard/VenueCard";
import { selectSearch } from "../../../store/discovery/filters";
import { selectPosition } from "../../../store/discovery/place";
import useVenue from "../../../utils/useVenue";
import { useVenueMapQuery } from "./api";
import useStyles from "./styles";
import useClusters from "./useClusters";

// No zoom parts places this close, such as stalls in one hall, so their cards take turns.
const SAME_SPOT_METERS = 40;

const Preview = ({ id }) => {
  const { venue, query } = useVenue(id);
  if (venue) return <VenueCard venue={venue} />;
  return (
    <Card>
      <QueryState query={query} />
    </Card>
  );
};

const ClusteredMap = ({ search, result, places }) => {
  const styles = useStyles();
  const here = useSelector(selectPosition);
  const [selected, setSelected] = useState([]);
  const [framing, setFraming] = useState({ fit: places, fitKey: 0 });
  const { pins, placesIn, onViewChange } = useClusters(
    search,
    result,
    selected[0],
  );

  const frame = (fit) => setFraming({ fit, fitKey: framing.fitKey + 1 });
  const press = (pin) => {
    const inside = placesIn(pin);
    const isOneSpot = inside.every(
      (place) => place.venueId && distanceMeters(place, pin) < SAME_SPOT_METERS,
    );
    setSelected(isOneSpot ? inside.map(({ venueId }) => venueId) : []);
    if (!isOneSpot) frame(inside);
  };

  return (
    <Stack gap={0} grow>
      <MapView
        {...framing}
        pins={pins}
        here={here}
        onPinPress={press}
        onViewChange={onViewChange}
        style={styles.map}
      />
      <IconButton
        icon="scan-outline"
        tone="ink"
        label="Show all results"
        onPress={() => frame(places)}
        style={styles.showAll}
      />
      {selected.length > 0 && (
        <Stack gap={8} style={styles.preview}>
          {selected.length > 1 && (
            <Button
              title={`Next of ${selected.length} here`}
              icon="arrow-forward"
              variant="outline"
              compact
              onPress={() => setSelected([...selected.slice(1), selected[0]])}
              style={styles.next}
            />
          )}
          <Preview id={selected[0]} />
        </Stack>
      )}
    </Stack>
  );
};

const ResultMap = ({ empty }) => {
  const search = useSelector(selectSearch);
  const query = useVenueMapQuery(search);
  const result = query.currentData;
  if (!result) return <QueryState query={query} />;

  const places = [...result.points, ...result.clusters];
  if (places.length > 0)
    return (
      <ClusteredMap
        key={JSON.stringify(search)}
        search={search}
        result={result}
        places={places}
      />
    );
  return <ScrollView>{empty}</ScrollView>;
};

export default ResultMap;
