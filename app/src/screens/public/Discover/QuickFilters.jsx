import { useState } from "react";
import { ScrollView } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import Chip from "../../../components/atoms/Chip/Chip";
import {
  filtersChanged,
  selectFilters,
} from "../../../store/discovery/filters";
import { useCountry } from "../../../utils/useArea";
import { describeChoice, FILTER_GROUPS } from "./filterGroups";
import FilterSheet from "./FilterSheet";
import SortSheet, { SORT_CHOICES } from "./SortSheet";
import useStyles from "./styles";

const QuickFilters = () => {
  const styles = useStyles();
  const dispatch = useDispatch();
  const filters = useSelector(selectFilters);
  const country = useCountry();
  const [openGroup, setOpenGroup] = useState(null);
  const [isSorting, setSorting] = useState(false);

  // Groups in use come first, so that none narrows the list from beyond the screen's edge.
  const groups = Object.keys(FILTER_GROUPS).sort(
    (a, b) => Math.sign(filters[b].length) - Math.sign(filters[a].length),
  );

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
        {groups.map((group) => (
          <Chip
            key={group}
            title={describeChoice(group, filters[group], country)}
            selected={filters[group].length > 0}
            onPress={() => setOpenGroup(group)}
          />
        ))}
      </ScrollView>
      {isSorting && (
        <SortSheet sort={filters.sort} onClose={() => setSorting(false)} />
      )}
      {openGroup && (
        <FilterSheet only={openGroup} onClose={() => setOpenGroup(null)} />
      )}
    </>
  );
};

export default QuickFilters;
