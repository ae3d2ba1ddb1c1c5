import { Switch } from "react-native";
import { useTheme } from "../../../theme/ThemeProvider";

/** The platform's switch in our colours, named by `label`. */
const Toggle = ({ label, value, onChange, ...props }) => {
  const { colours } = useTheme();
  return (
    <Switch
      // Native controls, unlike View, don't read aria-label.
      accessibilityLabel={label}
      value={value}
      onValueChange={onChange}
      trackColor={{ false: colours.control, true: colours.solid.brand }}
      thumbColor={colours.white}
      activeThumbColor={colours.white}
      {...props}
    />
  );
};

export default Toggle;
