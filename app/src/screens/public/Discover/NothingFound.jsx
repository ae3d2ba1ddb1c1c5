import { RADIUS_KM } from "@morselway/rules/venues/vocabulary";
import { useDispatch, useSelector } from "react-redux";
import Button from "../../../components/atoms/Button/Button";
import DistrictList from "../../../components/molecules/DistrictList/DistrictList";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import QueryState from "../../../components/molecules/QueryState/QueryState";
import {
  filtersChanged,
  NO_FILTERS,
  selectSearch,
} from "../../../store/discovery/filters";
import { useDistrictsQuery } from "../../../store/discovery/venuesApi";
import { useVenueCountQuery } from "./api";
import { FILTER_GROUPS } from "./filterGroups";

const WIDER_KM = [RADIUS_KM.default, 5, RADIUS_KM.max];

const CoveredCities = ({ lat, lng }) => {
  const { currentData: cities = [] } = useDistrictsQuery({
    lat,
    lng,
    kind: "city",
  });
  return (
    <EmptyState
      icon="earth-outline"
      title="We're not here yet"
      text={`Morselway knows no places within ${RADIUS_KM.max} km.${cities.length > 0 ? " Explore a city we cover:" : ""}`}
    >
      <DistrictList districts={cities} />
    </EmptyState>
  );
};

const explainNoMatch = ({ budget, atmosphere, tags }) => {
  if (budget.length > 0)
    return "A budget leaves out every place whose prices we don't know.";
  if (atmosphere.length + tags.length > 0)
    return "We may not know this of places here yet: diners add it in their reviews.";
  return "Try other words, or fewer filters.";
};

const NothingFound = () => {
  const dispatch = useDispatch();
  const search = useSelector(selectSearch);
  const { lat, lng, radiusKm } = search;
  const isNarrowed =
    search.openNow ||
    ["q", ...Object.keys(FILTER_GROUPS)].some(
      (name) => search[name].length > 0,
    );
  const everything = useVenueCountQuery({ lat, lng, radiusKm: RADIUS_KM.max });
  const matches = useVenueCountQuery(
    { ...search, radiusKm: RADIUS_KM.max },
    { skip: !isNarrowed },
  );

  if (!everything.currentData || matches.isLoading)
    return <QueryState query={everything} />;
  if (everything.currentData.count === 0)
    return <CoveredCities lat={lat} lng={lng} />;

  const wider = WIDER_KM.find((km) => km > radiusKm);
  const isFurtherOut = wider && matches.currentData?.count !== 0;
  const widen = wider && {
    title: `Widen to ${wider} km`,
    onPress: () => dispatch(filtersChanged({ radiusKm: wider })),
  };
  const clear = isNarrowed && {
    title: "Clear search and filters",
    onPress: () => dispatch(filtersChanged({ ...NO_FILTERS, q: "" })),
  };
  const [best, other] = (isFurtherOut ? [widen, clear] : [clear, widen]).filter(
    Boolean,
  );

  return (
    <EmptyState
      icon="telescope-outline"
      title={`${isNarrowed ? "No matches" : "Nothing"} within ${radiusKm} km`}
      text={
        isFurtherOut
          ? "There are places a little further out."
          : explainNoMatch(search)
      }
      action={best}
    >
      {other && <Button variant="outline" {...other} />}
    </EmptyState>
  );
};

export default NothingFound;
