import { useSelector } from "react-redux";
import { useVenueQuery } from "../store/discovery/venuesApi";
import { selectViewedVenue } from "../store/discovery/viewed";

/** `{venue, query}`: the server's venue, or until it answers the one last seen. */
const useVenue = (id) => {
  const query = useVenueQuery(id, { refetchOnMountOrArgChange: true });
  const lastSeen = useSelector((state) => selectViewedVenue(state, id));
  return { venue: lastSeen ?? query.currentData, query };
};

export default useVenue;
