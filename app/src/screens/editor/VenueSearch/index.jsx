import Card from "../../../components/atoms/Card/Card";
import Icon from "../../../components/atoms/Icon/Icon";
import IconButton from "../../../components/atoms/IconButton/IconButton";
import Pill from "../../../components/atoms/Pill/Pill";
import VenueFinder, {
  useFinderText,
} from "../../../components/molecules/VenueFinder/VenueFinder";
import VenueRow from "../../../components/molecules/VenueRow/VenueRow";
import { useEditorsVenuesInfiniteQuery } from "./api";

const VenueSearch = ({ navigation }) => {
  const { field, search } = useFinderText();
  const query = useEditorsVenuesInfiniteQuery(search);
  const add = () => navigation.navigate("VenueForm");

  const renderVenue = (venue) => (
    <Card
      onPress={() => navigation.navigate("VenueForm", { venueId: venue.id })}
    >
      <VenueRow venue={venue}>
        {venue.status !== "open" && <Pill title="Closed" tone="danger" />}
        <Icon name="create-outline" tone="muted" size={18} />
      </VenueRow>
    </Card>
  );
  return (
    <VenueFinder
      title="Venues"
      actions={
        <IconButton glass icon="add" label="Add a venue" onPress={add} />
      }
      placeholder="Find a venue to correct"
      field={field}
      query={query}
      renderVenue={renderVenue}
      emptyAction={{ title: "Add it", icon: "add", onPress: add }}
    />
  );
};

export default VenueSearch;
