import Row from "../../atoms/Row/Row";
import Text from "../../atoms/Text/Text";
import Touchable from "../../atoms/Touchable/Touchable";
import useStyles from "./styles";

/** Two to four views side by side. `options` maps each value to its title. */
const Segmented = ({ label, options, value, onChange }) => {
  const styles = useStyles();
  return (
    <Row gap={0} role="tablist" aria-label={label} style={styles.track}>
      {Object.entries(options).map(([option, title]) => (
        <Touchable
          key={option}
          role="tab"
          aria-selected={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.selected]}
        >
          <Text
            variant="small"
            tone={option === value ? "ink" : "muted"}
            bold
            centred
          >
            {title}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
};

export default Segmented;
