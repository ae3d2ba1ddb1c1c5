import { useNavigation } from "@react-navigation/native";
import { skipToken } from "@reduxjs/toolkit/query";
import { useSelector } from "react-redux";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import VenueCard from "../../../components/molecules/VenueCard/VenueCard";
import { loadedRows } from "../../../store/api";
import { selectCentre } from "../../../store/discovery/place";
import {
  useNearbyPerksInfiniteQuery,
  usePerkHistoryInfiniteQuery,
} from "./api";
import PastPerk from "./PastPerk";

/** CardList's props for the list under the card: "places" or "history". */
const usePerkLists = (shown, perkCount) => {
  const navigation = useNavigation();
  const centre = useSelector(selectCentre);
  const places = useNearbyPerksInfiniteQuery(centre ?? skipToken, {
    refetchOnFocus: true,
  });
  const history = usePerkHistoryInfiniteQuery(
    shown === "history" ? perkCount : skipToken,
  );

  if (shown === "history") {
    return {
      query: history,
      items: loadedRows(history, "redemptions"),
      renderItem: (redemption) => <PastPerk redemption={redemption} />,
      empty: (
        <EmptyState
          icon="gift-outline"
          tone="perk"
          title="Your first perk is waiting"
          text="Show this card at a member business, and it will be listed here."
        />
      ),
    };
  }
  if (!centre) {
    const choose = {
      title: "Choose a place",
      onPress: () => navigation.navigate("ChoosePlace"),
    };
    return {
      items: [],
      empty: (
        <EmptyState
          icon="location-outline"
          title="Where are you eating?"
          text="Choose a place to see the member businesses nearest to it."
          action={choose}
        />
      ),
    };
  }
  return {
    query: places,
    items: loadedRows(places, "venues"),
    renderItem: (venue) => <VenueCard venue={venue} />,
    empty: (
      <EmptyState
        icon="storefront-outline"
        title="No member businesses yet"
        text="Turn on member alerts in Settings to hear when the first one joins."
      />
    ),
  };
};

export default usePerkLists;
