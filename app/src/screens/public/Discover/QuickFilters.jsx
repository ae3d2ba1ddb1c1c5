import { useState } from "react";
import { ScrollView } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import Chip from "../../../components/atoms/Chip/Chip";
import {
  filtersChanged,
  selectFilters,
} from "../../../store/discovery/filters";
import SortSheet, { SORT_CHOICES } from "./SortSheet";
import useStyles from "./styles";

const GROUPS = {
  cuisine: "Cuisine",
  budget: "Budget",
  tags: "Diet and setting",
  atmosphere: "Atmosphere",
};

const QuickFilters = ({ onOpenFilters }) => {
  const styles = useStyles();
  const dispatch = useDispatch();
  const filters = useSelector(selectFilters);
  const [isSorting, setSorting] = useState(false);

  // Groups in use come first, so that none narrows the list from beyond the screen's edge.
  const groups = Object.entries(GROUPS)
    .map(([group, title]) => ({ title, chosen: filters[group].length }))
    .sort((a, b) => Math.sign(b.chosen) - Math.sign(a.chosen));

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.chipBar}
        contentContainerStyle={styles.chips}
      >
        <Chip
          selected
          icon="swap-vertical"
          title={SORT_CHOICES[filters.sort].title}
          label={`Sort: ${SORT_CHOICES[filters.sort].title}`}
          onPress={() => setSorting(true)}
        />
        <Chip
          role="checkbox"
          title="Open now"
          selected={filters.openNow}
          onPress={() =>
            dispatch(filtersChanged({ openNow: !filters.openNow }))
          }
        />
        {groups.map(({ title, chosen }) => (
          <Chip
            key={title}
            title={chosen ? `${title} · ${chosen}` : title}
            selected={chosen > 0}
            onPress={onOpenFilters}
          />
        ))}
      </ScrollView>
      {isSorting && (
        <SortSheet sort={filters.sort} onClose={() => setSorting(false)} />
      )}
    </>
  );
};

export default QuickFilters;
