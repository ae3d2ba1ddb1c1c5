import { useNavigation } from "@react-navigation/native";
import { useDispatch } from "react-redux";
import { venueViewed } from "../store/discovery/viewed";

/** Gives `openVenue(venue)`. Its page shows at once, offline too, and refreshes behind. */
const useOpenVenue = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  return (venue) => {
    dispatch(venueViewed(venue));
    navigation.navigate("VenueDetail", { id: venue.id });
  };
};

export default useOpenVenue;
