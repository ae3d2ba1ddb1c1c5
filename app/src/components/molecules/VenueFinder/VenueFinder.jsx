import { RADIUS_KM } from "@morselway/rules/venues/vocabulary";
import { useNavigation } from "@react-navigation/native";
import { skipToken } from "@reduxjs/toolkit/query";
import { useState } from "react";
import { useSelector } from "react-redux";
import { loadedRows } from "../../../store/api";
import { selectCentre } from "../../../store/discovery/place";
import useArea from "../../../utils/useArea";
import useSettled from "../../../utils/useSettled";
import CardList from "../CardList/CardList";
import EmptyState from "../EmptyState/EmptyState";
import Header from "../Header/Header";
import Notice from "../Notice/Notice";
import Screen from "../Screen/Screen";
import SearchField from "../SearchField/SearchField";

/** What is typed into a VenueFinder, and the `search` to ask the server for. */
export const useFinderText = () => {
  const centre = useSelector(selectCentre);
  const [value, onChangeText] = useState("");
  const q = useSettled(value);
  return {
    field: { value, onChangeText },
    search: centre ? { ...centre, q, radiusKm: RADIUS_KM.max } : skipToken,
  };
};

/**
 * A screen for finding one venue by name.
 * field, query:       from `useFinderText`, and the infinite query for its search
 * renderVenue(venue): a card
 * emptyAction:        a Button's props, for when nothing is found
 */
const VenueFinder = ({
  title,
  actions,
  placeholder,
  field,
  query,
  renderVenue,
  emptyAction,
}) => {
  const navigation = useNavigation();
  const centre = useSelector(selectCentre);
  const area = useArea();

  const header = (
    <Header title={title} actions={actions}>
      <SearchField placeholder={placeholder} {...field} />
    </Header>
  );
  const where = (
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
  );
  const empty = centre && (
    <EmptyState
      icon="search-outline"
      title="No venue by that name here"
      text="Check the spelling, or search around another place."
      action={emptyAction}
    />
  );
  return (
    <Screen fixed header={header}>
      <CardList
        query={centre && query}
        items={loadedRows(query, "venues")}
        renderItem={renderVenue}
        header={where}
        empty={empty}
      />
    </Screen>
  );
};

export default VenueFinder;
