import { formatDistance } from "@morselway/rules/measures";
import { timeAt } from "@morselway/rules/routes/stopProblem";
import { joinFacts } from "@morselway/rules/routes/wording";
import { describeTag } from "@morselway/rules/venues/vocabulary";
import { kindOrCuisine, priceSigns } from "@morselway/rules/venueWording";
import { useDispatch, useSelector } from "react-redux";
import Text from "../../../components/atoms/Text/Text";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import QueryState from "../../../components/molecules/QueryState/QueryState";
import Sheet from "../../../components/molecules/Sheet/Sheet";
import VenueRow from "../../../components/molecules/VenueRow/VenueRow";
import { selectPreferences } from "../../../store/account/preferences";
import { stopAt } from "../../../store/routes/draft";
import { isOwn } from "../../../store/routes/knownRoutes";
import { saveRoute } from "../../../store/routes/routeWrites";
import { useSwapsQuery } from "./api";
import useSaveCopy from "./useSaveCopy";

const describeSwap = (venue, preferred) =>
  joinFacts(
    kindOrCuisine(venue),
    priceSigns(venue),
    `${formatDistance(venue.distanceMeters)} from there`,
    ...venue.tags
      .filter((tag) => preferred.includes(tag))
      .map((tag) => describeTag(venue, tag)),
  );

const SwapSheet = ({ route, stop, onClose }) => {
  const dispatch = useDispatch();
  const saveCopy = useSaveCopy(route);
  const prefer = useSelector(selectPreferences).tags;
  const query = useSwapsQuery({
    venueId: stop.venueId,
    arrivesAt: stop.arrivesAt.toISOString(),
    stayMinutes: stop.stayMinutes,
    mode: route.mode,
    prefer,
    exclude: route.stops.map(({ venueId }) => venueId),
  });
  const venues = query.currentData;

  const swapFor = (venue) => {
    const stops = route.stops.map((other, order) =>
      order === stop.order ? stopAt(venue, stop.stayMinutes) : other,
    );
    onClose();
    if (isOwn(route)) dispatch(saveRoute({ ...route, stops }, route));
    else saveCopy({ stops });
  };

  return (
    <Sheet tall title={`Instead of ${stop.venue.name}`} onClose={onClose}>
      <Text tone="muted">
        Similar places that are open from {timeAt(stop.venue, stop.arrivesAt)}{" "}
        until you leave.
        {!isOwn(route) && " Choosing one saves your own copy of this route."}
      </Text>
      {!venues && <QueryState query={query} />}
      {venues?.map((venue) => (
        <VenueRow
          key={venue.id}
          venue={venue}
          detail={describeSwap(venue, prefer)}
          onPress={() => swapFor(venue)}
        />
      ))}
      {venues?.length === 0 && (
        <EmptyState
          icon="moon-outline"
          title="Nothing like it is open then"
          text="Try another day or start time."
        />
      )}
    </Sheet>
  );
};

export default SwapSheet;
