import { fold } from "@morselway/rules/fold";
import { CUISINES, tidyCuisines } from "@morselway/rules/venues/cuisines";
import { useState } from "react";
import TextField from "../../../components/atoms/TextField/TextField";
import ChipGroup from "../../../components/molecules/ChipGroup/ChipGroup";

const MAX_SUGGESTIONS = 6;

const suggestionsFor = (text) => {
  const start = fold(text);
  const begun = Object.keys(CUISINES).filter(
    (id) => start && fold(CUISINES[id]).startsWith(start),
  );
  return [...tidyCuisines(text), ...begun].slice(0, MAX_SUGGESTIONS);
};

// The chips sit above the field, where the keyboard can't hide them.
const CuisineField = ({ value, onChange }) => {
  const [text, setText] = useState("");
  const suggestions = suggestionsFor(text);
  const options = [...new Set([...value, ...suggestions])].map((id) => ({
    value: id,
    title: CUISINES[id],
  }));
  const choose = (chosen) => {
    onChange(chosen);
    setText("");
  };
  return (
    <>
      {options.length > 0 && (
        <ChipGroup
          title="Cuisine"
          options={options}
          value={value}
          onChange={choose}
        />
      )}
      <TextField
        label="Add a cuisine"
        hint={
          text && suggestions.length === 0
            ? "No cuisine starts like that."
            : "Type its first letters, then tap it."
        }
        autoCorrect={false}
        value={text}
        onChangeText={setText}
      />
    </>
  );
};

export default CuisineField;
