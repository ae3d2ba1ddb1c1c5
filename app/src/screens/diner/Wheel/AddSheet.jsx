import { fold } from "@morselway/rules/fold";
import { RADIUS_KM } from "@morselway/rules/venues/vocabulary";
import { skipToken } from "@reduxjs/toolkit/query";
import { useState } from "react";
import { useSelector } from "react-redux";
import Icon from "../../../components/atoms/Icon/Icon";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import QueryState from "../../../components/molecules/QueryState/QueryState";
import SearchField from "../../../components/molecules/SearchField/SearchField";
import Sheet from "../../../components/molecules/Sheet/Sheet";
import VenueRow from "../../../components/molecules/VenueRow/VenueRow";
import { selectFavouriteVenues } from "../../../store/account/favourites";
import { loadedRows } from "../../../store/api";
import { selectCentre } from "../../../store/discovery/place";
import { useNearbyInfiniteQuery } from "../../../store/discovery/venuesApi";
import useSettled from "../../../utils/useSettled";
import useVenueFacts from "../../../utils/useVenueFacts";

const MOST_SHOWN = 30;

const Option = ({ venue, onPress }) => (
  <VenueRow venue={venue} detail={useVenueFacts(venue)} onPress={onPress}>
    <Icon name="add-circle-outline" tone="brand" size={24} />
  </VenueRow>
);

/** Venues that aren't `onWheel` yet: those `offered` by its source, then favourites, then any nearby. */
const AddSheet = ({ offered, onWheel, onAdd, onClose }) => {
  const centre = useSelector(selectCentre);
  const favourites = useSelector(selectFavouriteVenues);
  const [text, setText] = useState("");
  const q = useSettled(text);
  const nearby = useNearbyInfiniteQuery(
    centre ? { ...centre, q, radiusKm: RADIUS_KM.max } : skipToken,
  );

  const atHand = [...offered, ...favourites].filter(({ name }) =>
    fold(name).includes(fold(q)),
  );
  const byId = new Map(
    [...atHand, ...loadedRows(nearby, "venues")].map((venue) => [
      venue.id,
      venue,
    ]),
  );
  for (const { id } of onWheel) byId.delete(id);
  const options = [...byId.values()]
    .filter(({ status }) => status === "open")
    .slice(0, MOST_SHOWN);
  const isAwaited = centre && !nearby.currentData;

  return (
    <Sheet tall title="Add to the wheel" onClose={onClose}>
      <SearchField
        placeholder="Search for a place"
        value={text}
        onChangeText={setText}
      />
      {options.map((venue) => (
        <Option key={venue.id} venue={venue} onPress={() => onAdd(venue)} />
      ))}
      {isAwaited && <QueryState query={nearby} />}
      {!isAwaited && options.length === 0 && (
        <EmptyState
          icon="search-outline"
          title="Nothing more to add"
          text="Try another name or cuisine."
        />
      )}
    </Sheet>
  );
};

export default AddSheet;
