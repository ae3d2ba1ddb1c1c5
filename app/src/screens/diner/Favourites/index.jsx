import { useSelector } from "react-redux";
import SyncBadge from "../../../components/atoms/SyncBadge/SyncBadge";
import CardList from "../../../components/molecules/CardList/CardList";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import Screen from "../../../components/molecules/Screen/Screen";
import VenueCard from "../../../components/molecules/VenueCard/VenueCard";
import {
  favouriteKey,
  selectFavouriteVenues,
} from "../../../store/account/favourites";
import { useFavouritesQuery } from "./api";

const renderFavourite = (venue) => (
  <VenueCard
    venue={venue}
    badge={<SyncBadge writeKey={favouriteKey(venue.id)} />}
  />
);

const Favourites = ({ navigation }) => {
  const venues = useSelector(selectFavouriteVenues);
  const query = useFavouritesQuery();
  return (
    <Screen title="Favourites" fixed>
      <CardList
        items={venues}
        query={query}
        renderItem={renderFavourite}
        empty={
          <EmptyState
            icon="heart-outline"
            title="No favourites yet"
            text="Tap the heart on a place to keep it here, even when you're offline."
            action={{
              title: "Find places",
              onPress: () => navigation.popTo("Home", { screen: "Discover" }),
            }}
          />
        }
      />
    </Screen>
  );
};

export default Favourites;
