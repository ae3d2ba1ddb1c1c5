import { RADIUS_KM } from "@morselway/rules/venues/vocabulary";
import Slider from "@react-native-community/slider";
import { useState } from "react";
import { useTheme } from "../../../theme/ThemeProvider";
import IconButton from "../../atoms/IconButton/IconButton";
import Row from "../../atoms/Row/Row";
import SectionTitle from "../../atoms/SectionTitle/SectionTitle";
import Stack from "../../atoms/Stack/Stack";
import Text from "../../atoms/Text/Text";
import useStyles from "./styles";

const STEP_KM = 0.5;

/** How far to look, in km. `onChange` comes when the thumb is let go. */
const RadiusSlider = ({ title = "Distance", value, onChange }) => {
  const styles = useStyles();
  const { colours } = useTheme();
  const [dragged, setDragged] = useState(null);
  const shown = dragged ?? value;
  const settle = (km) => {
    setDragged(null);
    onChange(Math.min(RADIUS_KM.max, Math.max(RADIUS_KM.min, km)));
  };

  return (
    <Stack gap={0}>
      <Row spread>
        <SectionTitle>{title}</SectionTitle>
        <Text variant="label" tone="brand">
          Within {shown} km
        </Text>
      </Row>
      <Row gap={0}>
        <IconButton
          icon="remove"
          label="Narrower"
          disabled={value <= RADIUS_KM.min}
          onPress={() => settle(value - STEP_KM)}
        />
        <Slider
          accessibilityLabel="Radius in kilometres"
          aria-valuemin={RADIUS_KM.min}
          aria-valuemax={RADIUS_KM.max}
          aria-valuenow={shown}
          minimumValue={RADIUS_KM.min}
          maximumValue={RADIUS_KM.max}
          step={STEP_KM}
          value={value}
          onValueChange={setDragged}
          onSlidingComplete={settle}
          minimumTrackTintColor={colours.brand}
          maximumTrackTintColor={colours.control}
          thumbTintColor={colours.brand}
          style={styles.slider}
        />
        <IconButton
          icon="add"
          label="Wider"
          disabled={value >= RADIUS_KM.max}
          onPress={() => settle(value + STEP_KM)}
        />
      </Row>
    </Stack>
  );
};

export default RadiusSlider;
