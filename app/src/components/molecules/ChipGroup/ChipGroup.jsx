import Chip from "../../atoms/Chip/Chip";
import Row from "../../atoms/Row/Row";
import SectionTitle from "../../atoms/SectionTitle/SectionTitle";
import Stack from "../../atoms/Stack/Stack";
import useStyles from "./styles";

/**
 * Chips under a `title`.
 * options: [{value, title, icon?, label?}]
 * value:   an array to choose several, anything else to choose one
 */
const ChipGroup = ({ title, options, value, onChange, children }) => {
  const styles = useStyles();
  const several = Array.isArray(value);
  const isChosen = (option) =>
    several ? value.includes(option) : value === option;
  const toggled = (option) =>
    isChosen(option)
      ? value.filter((other) => other !== option)
      : [...value, option];

  return (
    <Stack gap={4}>
      <SectionTitle>{title}</SectionTitle>
      <Row
        wrap
        role={several ? "group" : "radiogroup"}
        aria-label={title}
        style={styles.chips}
      >
        {options.map(({ value: option, ...chip }) => (
          <Chip
            key={option}
            role={several ? "checkbox" : "radio"}
            selected={isChosen(option)}
            onPress={() => onChange(several ? toggled(option) : option)}
            {...chip}
          />
        ))}
        {children}
      </Row>
    </Stack>
  );
};

export default ChipGroup;
