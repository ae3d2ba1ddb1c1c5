import { ATMOSPHERES } from "@morselway/rules/venues/vocabulary";
import { countOf } from "@morselway/rules/venueWording";
import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import Button from "../../../components/atoms/Button/Button";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import Toggle from "../../../components/atoms/Toggle/Toggle";
import ChipGroup from "../../../components/molecules/ChipGroup/ChipGroup";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import RadiusSlider from "../../../components/molecules/RadiusSlider/RadiusSlider";
import Sheet from "../../../components/molecules/Sheet/Sheet";
import {
  filtersChanged,
  NO_FILTERS,
  selectFilters,
} from "../../../store/discovery/filters";
import { selectCentre } from "../../../store/discovery/place";
import {
  budgetOptions,
  optionsFrom,
  TAG_OPTIONS,
} from "../../../utils/chipOptions";
import { useCountry } from "../../../utils/useArea";
import { useVenueCountQuery } from "./api";
import CuisineChips from "./CuisineChips";
import { FILTER_GROUPS } from "./filterGroups";

const describeCount = (count) => {
  if (count === undefined) return "Show places";
  return count === 0 ? "No places match" : `Show ${countOf(count, "place")}`;
};

/** Every filter, or `only` one group of them. */
const FilterSheet = ({ only, onClose }) => {
  const dispatch = useDispatch();
  const centre = useSelector(selectCentre);
  const country = useCountry();
  const [draft, setDraft] = useState(useSelector(selectFilters));
  const { currentData } = useVenueCountQuery({ ...centre, ...draft });

  const field = (name) => ({
    value: draft[name],
    onChange: (value) => setDraft({ ...draft, [name]: value }),
  });
  const cleared = only ? { [only]: [] } : NO_FILTERS;
  const apply = () => {
    dispatch(filtersChanged(draft));
    onClose();
  };

  const footer = (
    <Row>
      <Button
        title="Reset"
        variant="plain"
        onPress={() => setDraft({ ...draft, ...cleared })}
      />
      <Stack grow>
        <Button
          title={describeCount(currentData?.count)}
          aria-live="polite"
          onPress={apply}
        />
      </Stack>
    </Row>
  );
  const chips = (group) => ({
    title: FILTER_GROUPS[group].title,
    ...field(group),
  });
  const groups = {
    budget: <ChipGroup options={budgetOptions(country)} {...chips("budget")} />,
    cuisine: (
      <CuisineChips
        area={{ ...centre, radiusKm: draft.radiusKm }}
        {...chips("cuisine")}
      />
    ),
    tags: (
      <Stack gap={4}>
        <ChipGroup options={TAG_OPTIONS} {...chips("tags")} />
        <ListRow
          title="Match all"
          detail="Only places with every one you chose"
        >
          <Toggle label="Match all" {...field("matchAll")} />
        </ListRow>
      </Stack>
    ),
    atmosphere: (
      <ChipGroup options={optionsFrom(ATMOSPHERES)} {...chips("atmosphere")} />
    ),
  };

  return (
    <Sheet
      title={only ? "Filter" : "Filters"}
      onClose={onClose}
      footer={footer}
    >
      {groups[only] ?? (
        <>
          <RadiusSlider {...field("radiusKm")} />
          {groups.budget}
          {groups.cuisine}
          {groups.tags}
          {groups.atmosphere}
        </>
      )}
    </Sheet>
  );
};

export default FilterSheet;
