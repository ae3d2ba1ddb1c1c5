import Card from "../../../components/atoms/Card/Card";
import Pill from "../../../components/atoms/Pill/Pill";
import VenueFinder, {
  useFinderText,
} from "../../../components/molecules/VenueFinder/VenueFinder";
import VenueRow from "../../../components/molecules/VenueRow/VenueRow";
import { useNearbyInfiniteQuery } from "../../../store/discovery/venuesApi";

const VenueChoice = ({ title, onChoose }) => {
  const { field, search } = useFinderText();
  const query = useNearbyInfiniteQuery(search);
  const renderVenue = (venue) => (
    <Card onPress={venue.perk ? undefined : () => onChoose(venue)}>
      <VenueRow venue={venue}>
        {venue.perk && <Pill title="Member" tone="perk" />}
      </VenueRow>
    </Card>
  );
  return (
    <VenueFinder
      title={title}
      placeholder="Which venue is joining?"
      field={field}
      query={query}
      renderVenue={renderVenue}
    />
  );
};

export default VenueChoice;
