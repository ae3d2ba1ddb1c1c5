import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import {
  locate,
  selectLocationStatus,
  selectPosition,
} from "../../../store/discovery/place";
import { useDistrictsQuery } from "../../../store/discovery/venuesApi";
import useSettled from "../../../utils/useSettled";
import Button from "../../atoms/Button/Button";
import DistrictList from "../DistrictList/DistrictList";
import EmptyState from "../EmptyState/EmptyState";
import Notice from "../Notice/Notice";
import QueryState from "../QueryState/QueryState";
import SearchField from "../SearchField/SearchField";

const LOCATION_PROBLEMS = {
  denied:
    "Location is off for Morselway. Allow it in your device's settings, or pick a place below.",
  unavailable:
    "We couldn't find where you are. Try again, or pick a place below.",
};

/** Chooses where results centre: the device, or a city or district. Then calls `onChosen`. */
const PlacePicker = ({ onChosen, hasAsked = false }) => {
  const dispatch = useDispatch();
  const status = useSelector(selectLocationStatus);
  const [text, setText] = useState("");
  const [asked, setAsked] = useState(hasAsked);
  const query = useDistrictsQuery({
    q: useSettled(text),
    ...useSelector(selectPosition),
  });
  const districts = query.isError ? undefined : query.data;

  const centreOnDevice = async () => {
    setAsked(true);
    const { error } = await dispatch(locate({ ask: true }));
    if (!error) onChosen?.();
  };

  return (
    <>
      <SearchField
        placeholder="Search for a city or district"
        value={text}
        onChangeText={setText}
      />
      <Button
        title="Use my location"
        icon="locate"
        variant="outline"
        busy={status === "locating"}
        onPress={centreOnDevice}
      />
      {asked && LOCATION_PROBLEMS[status] && (
        <Notice tone="perk" text={LOCATION_PROBLEMS[status]} />
      )}
      {districts ? (
        <DistrictList districts={districts} onChosen={onChosen} />
      ) : (
        <QueryState query={query} />
      )}
      {districts?.length === 0 && (
        <EmptyState
          icon="map-outline"
          title="Not on our map yet"
          text={
            text
              ? "Check the spelling, or clear the search to see the places we cover."
              : "No city has been added so far. Try your location."
          }
        />
      )}
    </>
  );
};

export default PlacePicker;
