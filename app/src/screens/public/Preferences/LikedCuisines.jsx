import { CUISINES } from "@morselway/rules/venues/cuisines";
import { useState } from "react";
import Button from "../../../components/atoms/Button/Button";
import ChipGroup from "../../../components/molecules/ChipGroup/ChipGroup";
import { optionsFrom } from "../../../utils/chipOptions";

const ALL = optionsFrom(CUISINES);

const WIDELY_LIKED = [
  "burgers",
  "chinese",
  "coffee",
  "indian",
  "italian",
  "japanese",
  "mexican",
  "pizza",
  "seafood",
  "thai",
  "turkish",
];

const LikedCuisines = ({ value, onChange }) => {
  // A chip stays in its place when it is turned off.
  const [offered, setOffered] = useState([...WIDELY_LIKED, ...value]);
  const options = ALL.filter((option) =>
    [...offered, ...value].includes(option.value),
  );
  return (
    <ChipGroup
      title="Cuisines you like"
      options={options}
      value={value}
      onChange={onChange}
    >
      {options.length < ALL.length && (
        <Button
          compact
          variant="plain"
          title="More cuisines"
          onPress={() => setOffered(Object.keys(CUISINES))}
        />
      )}
    </ChipGroup>
  );
};

export default LikedCuisines;
