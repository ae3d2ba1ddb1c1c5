import { useSelector } from "react-redux";
import CardList from "../../../components/molecules/CardList/CardList";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import Screen from "../../../components/molecules/Screen/Screen";
import VenueCard from "../../../components/molecules/VenueCard/VenueCard";
import { selectViewedVenues } from "../../../store/discovery/viewed";

const RecentlyViewed = () => (
  <Screen title="Recently viewed" fixed>
    <CardList
      items={useSelector(selectViewedVenues)}
      renderItem={(venue) => <VenueCard venue={venue} />}
      empty={
        <EmptyState
          icon="time-outline"
          title="Nothing viewed yet"
          text="Open a place and you'll find it here again, even when you're offline."
        />
      }
    />
  </Screen>
);

export default RecentlyViewed;
