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

const NothingFound = () => {
  const dispatch = useDispatch();
  const { lat, lng, radiusKm, q, openNow, cuisine, budget, atmosphere, tags } =
    useSelector(selectSearch);
  const everything = useVenueCountQuery({ lat, lng, radiusKm: RADIUS_KM.max });
  if (!everything.currentData) return <QueryState query={everything} />;
  if (everything.currentData.count === 0)
    return <CoveredCities lat={lat} lng={lng} />;

  const isNarrowed =
    openNow ||
    [q, cuisine, budget, atmosphere, tags].some(({ length }) => length > 0);
  const wider = WIDER_KM.find((km) => km > radiusKm);
  return (
    <EmptyState
      icon="telescope-outline"
      title={`${isNarrowed ? "No matches" : "Nothing"} within ${radiusKm} km`}
      text={
        wider
          ? "There may be more a little further out."
          : "Try other words, or fewer filters."
      }
      action={
        wider && {
          title: `Widen to ${wider} km`,
          onPress: () => dispatch(filtersChanged({ radiusKm: wider })),
        }
      }
    >
      {isNarrowed && (
        <Button
          title="Clear search and filters"
          variant="outline"
          onPress={() => dispatch(filtersChanged({ ...NO_FILTERS, q: "" }))}
        />
      )}
    </EmptyState>
  );
};

export default NothingFound;
