import { RADIUS_KM } from "@morselway/rules/venues/vocabulary";
import { useNavigation } from "@react-navigation/native";
import { skipToken } from "@reduxjs/toolkit/query";
import { useState } from "react";
import { useSelector } from "react-redux";
import Card from "../../../components/atoms/Card/Card";
import Pill from "../../../components/atoms/Pill/Pill";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import Notice from "../../../components/molecules/Notice/Notice";
import QueryState from "../../../components/molecules/QueryState/QueryState";
import SearchField from "../../../components/molecules/SearchField/SearchField";
import VenueRow from "../../../components/molecules/VenueRow/VenueRow";
import { loadedRows } from "../../../store/api";
import { selectCentre } from "../../../store/discovery/place";
import { useNearbyInfiniteQuery } from "../../../store/discovery/venuesApi";
import useArea from "../../../utils/useArea";
import useSettled from "../../../utils/useSettled";

const VenueChoice = ({ onChoose }) => {
  const navigation = useNavigation();
  const centre = useSelector(selectCentre);
  const area = useArea();
  const [text, setText] = useState("");
  const q = useSettled(text);
  const query = useNearbyInfiniteQuery(
    centre ? { ...centre, q, radiusKm: RADIUS_KM.max } : skipToken,
  );
  const venues = loadedRows(query, "venues");

  return (
    <>
      <SearchField
        placeholder="Which venue is joining?"
        value={text}
        onChangeText={setText}
      />
      <Notice
        icon="location"
        text={
          centre
            ? `Within ${RADIUS_KM.max} km of ${area?.name ?? "you"}`
            : "Choose where to search"
        }
        action={{
          title: "Change",
          onPress: () => navigation.navigate("ChoosePlace"),
        }}
      />
      {centre && !query.currentData && <QueryState query={query} />}
      {query.currentData && venues.length === 0 && (
        <EmptyState
          icon="search-outline"
          title="No venue by that name here"
          text="Check the spelling, or search around another place."
        />
      )}
      {venues.map((venue) => (
        <Card
          key={venue.id}
          onPress={venue.perk ? undefined : () => onChoose(venue)}
        >
          <VenueRow venue={venue}>
            {venue.perk && <Pill title="Member" tone="perk" />}
          </VenueRow>
        </Card>
      ))}
    </>
  );
};

export default VenueChoice;
