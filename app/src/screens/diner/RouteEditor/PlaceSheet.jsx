import { STOPS } from "@morselway/rules/routes/vocabulary";
import { joinFacts } from "@morselway/rules/routes/wording";
import { RADIUS_KM } from "@morselway/rules/venues/vocabulary";
import { countOf, kindOrCuisine } from "@morselway/rules/venueWording";
import { useState } from "react";
import { useSelector } from "react-redux";
import Button from "../../../components/atoms/Button/Button";
import Icon from "../../../components/atoms/Icon/Icon";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import Notice from "../../../components/molecules/Notice/Notice";
import PlacePicker from "../../../components/molecules/PlacePicker/PlacePicker";
import QueryState from "../../../components/molecules/QueryState/QueryState";
import SearchField from "../../../components/molecules/SearchField/SearchField";
import Segmented from "../../../components/molecules/Segmented/Segmented";
import Sheet from "../../../components/molecules/Sheet/Sheet";
import VenueRow from "../../../components/molecules/VenueRow/VenueRow";
import { selectFavouriteVenues } from "../../../store/account/favourites";
import { loadedRows } from "../../../store/api";
import { selectCentre } from "../../../store/discovery/place";
import { useNearbyInfiniteQuery } from "../../../store/discovery/venuesApi";
import { stopAt } from "../../../store/routes/draft";
import useSettled from "../../../utils/useSettled";

const SOURCES = { search: "Search", favourites: "Favourites" };

const Search = ({ near, renderVenue }) => {
  const [text, setText] = useState("");
  const query = useNearbyInfiniteQuery({
    lat: near.lat,
    lng: near.lng,
    q: useSettled(text),
    radiusKm: RADIUS_KM.max,
  });
  const venues = loadedRows(query, "venues");
  return (
    <>
      <SearchField
        placeholder="Place or cuisine"
        value={text}
        onChangeText={setText}
      />
      {venues.map(renderVenue)}
      {!query.currentData && <QueryState query={query} />}
      {query.currentData && venues.length === 0 && (
        <EmptyState
          icon="search-outline"
          title="Nothing found"
          text={`We looked within ${RADIUS_KM.max} km. Check the spelling, or try a cuisine.`}
        />
      )}
      {query.hasNextPage && (
        <Button
          variant="plain"
          title="Show more"
          busy={query.isFetching}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </>
  );
};

const Favourites = ({ renderVenue }) => {
  const venues = useSelector(selectFavouriteVenues).filter(
    ({ status }) => status !== "closed_for_good",
  );
  if (venues.length > 0) return venues.map(renderVenue);
  return (
    <EmptyState
      icon="heart-outline"
      title="No favourites yet"
      text="Tap the heart on a place, and you can pick it here, even offline."
    />
  );
};

/** Ticks places on and off the route. The search is around its last stop, or where the user is looking. */
const PlaceSheet = ({ stops, onChange, onClose }) => {
  const centre = useSelector(selectCentre);
  const [lastStop] = useState(stops[stops.length - 1]);
  const [source, setSource] = useState("search");
  const near = lastStop?.venue ?? centre;
  const isFull = stops.length >= STOPS.max;

  const renderVenue = (venue) => {
    const others = stops.filter(({ venueId }) => venueId !== venue.id);
    const isStop = others.length < stops.length;
    return (
      <VenueRow
        key={venue.id}
        venue={venue}
        detail={joinFacts(
          kindOrCuisine(venue),
          venue.address ?? venue.district,
        )}
        role="checkbox"
        aria-checked={isStop}
        disabled={isFull && !isStop}
        onPress={() => onChange(isStop ? others : [...stops, stopAt(venue)])}
      >
        <Icon
          name={isStop ? "checkmark-circle" : "add-circle-outline"}
          tone={isStop ? "verified" : "brand"}
          size={26}
        />
      </VenueRow>
    );
  };

  const footer = (
    <>
      {isFull && (
        <Notice text={`A route can have ${STOPS.max} stops at most.`} />
      )}
      <Button
        title={`Done · ${countOf(stops.length, "stop")}`}
        onPress={onClose}
      />
    </>
  );
  return (
    <Sheet tall title="Add stops" onClose={onClose} footer={footer}>
      <Segmented
        label="Where to pick from"
        options={SOURCES}
        value={source}
        onChange={setSource}
      />
      {source === "favourites" && <Favourites renderVenue={renderVenue} />}
      {source === "search" &&
        (near ? (
          <Search near={near} renderVenue={renderVenue} />
        ) : (
          <PlacePicker />
        ))}
    </Sheet>
  );
};

export default PlaceSheet;
