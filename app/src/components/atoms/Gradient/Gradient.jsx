import { LinearGradient } from "expo-linear-gradient";
import { useTheme } from "../../../theme/ThemeProvider";

const ENDS = {
  across: { x: 1, y: 0 },
  down: { x: 0, y: 1 },
  diagonal: { x: 1, y: 1 },
};

/** The brand gradient, or `colours`, running across, down or diagonal. */
const Gradient = ({ colours, direction = "across", ...props }) => {
  const theme = useTheme();
  return (
    <LinearGradient
      colors={colours ?? theme.colours.gradient}
      start={{ x: 0, y: 0 }}
      end={ENDS[direction]}
      accessibilityElementsHidden={props["aria-hidden"]}
      {...props}
    />
  );
};

export default Gradient;
