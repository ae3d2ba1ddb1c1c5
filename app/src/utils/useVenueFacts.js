import { distanceMeters } from "@morselway/rules/geo";
import { formatDistance } from "@morselway/rules/measures";
import { kindOrCuisine, priceSigns } from "@morselway/rules/venueWording";
import { useSelector } from "react-redux";
import { selectCentre } from "../store/discovery/place";

/** "Mexican · €€ · 240 m". */
const useVenueFacts = (venue) => {
  const centre = useSelector(selectCentre);
  const distance = centre && formatDistance(distanceMeters(centre, venue));
  return [kindOrCuisine(venue), priceSigns(venue), distance]
    .filter(Boolean)
    .join(" · ");
};

export default useVenueFacts;
