import { distanceMeters } from "@morselway/rules/geo";
import { formatDistance } from "@morselway/rules/measures";
import { joinFacts } from "@morselway/rules/routes/wording";
import { kindOrCuisine, priceSigns } from "@morselway/rules/venueWording";
import { useSelector } from "react-redux";
import { selectCentre } from "../store/discovery/place";

/** "Mexican · €€ · 240 m". */
const useVenueFacts = (venue) => {
  const centre = useSelector(selectCentre);
  const distance = centre && formatDistance(distanceMeters(centre, venue));
  return joinFacts(kindOrCuisine(venue), priceSigns(venue), distance);
};

export default useVenueFacts;
