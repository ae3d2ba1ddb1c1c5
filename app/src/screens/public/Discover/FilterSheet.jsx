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
import useArea from "../../../utils/useArea";
import { useVenueCountQuery } from "./api";
import CuisineChips from "./CuisineChips";

const describeCount = (count) => {
  if (count === undefined) return "Show places";
  return count === 0 ? "No places match" : `Show ${countOf(count, "place")}`;
};

const FilterSheet = ({ onClose }) => {
  const dispatch = useDispatch();
  const centre = useSelector(selectCentre);
  const country = useArea()?.country;
  const [draft, setDraft] = useState(useSelector(selectFilters));
  const { currentData } = useVenueCountQuery({ ...centre, ...draft });

  const field = (name) => ({
    value: draft[name],
    onChange: (value) => setDraft({ ...draft, [name]: value }),
  });
  const apply = () => {
    dispatch(filtersChanged(draft));
    onClose();
  };

  const footer = (
    <Row>
      <Button
        title="Reset"
        variant="plain"
        onPress={() => setDraft({ ...draft, ...NO_FILTERS })}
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
  return (
    <Sheet title="Filters" onClose={onClose} footer={footer}>
      <RadiusSlider {...field("radiusKm")} />
      <ChipGroup
        title="Budget"
        options={budgetOptions(country)}
        {...field("budget")}
      />
      <CuisineChips
        area={{ ...centre, radiusKm: draft.radiusKm }}
        {...field("cuisine")}
      />
      <Stack gap={4}>
        <ChipGroup
          title="Diet and setting"
          options={TAG_OPTIONS}
          {...field("tags")}
        />
        <ListRow
          title="Match all"
          detail="Only places with every one you chose"
        >
          <Toggle label="Match all" {...field("matchAll")} />
        </ListRow>
      </Stack>
      <ChipGroup
        title="Atmosphere"
        options={optionsFrom(ATMOSPHERES)}
        {...field("atmosphere")}
      />
    </Sheet>
  );
};

export default FilterSheet;
