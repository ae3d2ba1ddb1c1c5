import { skipToken } from "@reduxjs/toolkit/query";
import { useDispatch, useSelector } from "react-redux";
import CardList from "../../../components/molecules/CardList/CardList";
import DistrictList from "../../../components/molecules/DistrictList/DistrictList";
import LoadFailure from "../../../components/molecules/LoadFailure/LoadFailure";
import Notice from "../../../components/molecules/Notice/Notice";
import VenueCard from "../../../components/molecules/VenueCard/VenueCard";
import { loadedRows } from "../../../store/api";
import { filtersChanged, selectSearch } from "../../../store/discovery/filters";
import { locate } from "../../../store/discovery/place";
import {
  useDistrictsQuery,
  useNearbyInfiniteQuery,
} from "../../../store/discovery/venuesApi";
import { selectViewedVenues } from "../../../store/discovery/viewed";

const ROOM_FOR_TOGGLE = 64;
const DISTRICTS_OFFERED = 3;

const countMatches = (preferred, { tags }) =>
  preferred.filter((tag) => tags.includes(tag)).length;

// Matches come first, so if the `first` venue has none there is nothing to head.
const sectionFor = (preferred, venue, first) => {
  if (countMatches(preferred, first) === 0) return null;
  const matched = countMatches(preferred, venue);
  if (matched === 0) return "More nearby";
  return matched === preferred.length
    ? "Matches your preferences"
    : "Matches some of your preferences";
};

const ResultList = ({ notice, empty }) => {
  const dispatch = useDispatch();
  const search = useSelector(selectSearch);
  const query = useNearbyInfiniteQuery(search);
  const venues = loadedRows(query, "venues");
  const hasFailed = query.isError && !query.currentData;
  const fallback = useSelector((state) =>
    hasFailed ? selectViewedVenues(state) : null,
  );
  const { q, lat, lng } = search;
  const districts =
    useDistrictsQuery(q.trim().length > 2 ? { q, lat, lng } : skipToken)
      .currentData ?? [];

  const above = [
    notice && <Notice key="notice" text={notice} />,
    fallback?.length > 0 && (
      <LoadFailure key="failure" what="Nearby places" query={query} />
    ),
    districts.length > 0 && (
      <DistrictList
        key="districts"
        districts={districts.slice(0, DISTRICTS_OFFERED)}
        onChosen={() => dispatch(filtersChanged({ q: "" }))}
      />
    ),
  ].filter(Boolean);

  const refresh = () => {
    dispatch(locate({ ask: false }));
    return query.refetch({ refetchCachedPages: false });
  };

  return (
    <CardList
      // A new search starts at the top.
      key={JSON.stringify(search)}
      testID="results"
      query={query}
      items={fallback ?? venues}
      renderItem={(venue) => <VenueCard venue={venue} />}
      sectionOf={(venue) =>
        fallback
          ? "Recently viewed"
          : sectionFor(search.prefer, venue, venues[0])
      }
      header={above.length > 0 ? above : null}
      empty={districts.length > 0 ? null : empty}
      onRefresh={refresh}
      endRoom={ROOM_FOR_TOGGLE}
    />
  );
};

export default ResultList;
