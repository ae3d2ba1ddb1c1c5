import { formatDistance } from "@morselway/rules/measures";
import { routeTotals } from "@morselway/rules/routes/timetable";
import { countOf } from "@morselway/rules/venueWording";
import { useNavigation } from "@react-navigation/native";
import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import SectionTitle from "../../../components/atoms/SectionTitle/SectionTitle";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import VenueRow from "../../../components/molecules/VenueRow/VenueRow";

const Finish = ({ route, stops }) => {
  const navigation = useNavigation();
  if (stops.length === 0) {
    return (
      <EmptyState
        icon="close-circle-outline"
        title="Every stop has closed"
        text="Go back and swap them for places that are open."
      />
    );
  }
  return (
    <>
      <Card>
        <EmptyState
          icon="trophy-outline"
          tone="verified"
          title="Route complete"
          text={`${countOf(stops.length, "stop")} and ${formatDistance(routeTotals(route).meters)} through ${route.district}.`}
        />
      </Card>
      <SectionTitle>Kept your receipts?</SectionTitle>
      <Card>
        {stops.map(({ venue }) => (
          <VenueRow key={venue.id} venue={venue} detail={null}>
            <Button
              compact
              variant="outline"
              title="Review"
              label={`Review ${venue.name}`}
              onPress={() =>
                navigation.navigate("WriteReview", { venueId: venue.id })
              }
            />
          </VenueRow>
        ))}
      </Card>
    </>
  );
};

export default Finish;
