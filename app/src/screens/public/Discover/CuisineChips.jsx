import { CUISINES } from "@morselway/rules/venues/cuisines";
import { useState } from "react";
import Button from "../../../components/atoms/Button/Button";
import ChipGroup from "../../../components/molecules/ChipGroup/ChipGroup";
import Notice from "../../../components/molecules/Notice/Notice";
import { useVenueFacetsQuery } from "./api";

const COMMONEST = 8;

/** The cuisines found in `area`: the commonest, or on request all from A to Z. */
const CuisineChips = ({ title, area, value, onChange }) => {
  const [showsAll, setShowsAll] = useState(false);
  const query = useVenueFacetsQuery(area);
  const inRange = query.data?.cuisines.map(({ id }) => id) ?? [];
  const shown = new Set([
    ...(showsAll ? [...inRange].sort() : inRange.slice(0, COMMONEST)),
    ...value,
  ]);
  if (shown.size === 0 && !query.isFetching)
    return (
      <Notice
        text={query.error?.message ?? "No place in range lists its cuisine."}
      />
    );

  return (
    <ChipGroup
      title={title}
      options={[...shown].map((id) => ({ value: id, title: CUISINES[id] }))}
      value={value}
      onChange={onChange}
    >
      {inRange.some((id) => !shown.has(id)) && (
        <Button
          title={`All ${inRange.length} cuisines`}
          variant="plain"
          compact
          onPress={() => setShowsAll(true)}
        />
      )}
    </ChipGroup>
  );
};

export default CuisineChips;
