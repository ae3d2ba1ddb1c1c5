import Ionicons from "@expo/vector-icons/Ionicons";
import { useTheme } from "../../../theme/ThemeProvider";

/** An Ionicon in one of Text's tones. Screen readers skip it, so put words beside it. */
const Icon = ({ name, size: points = 20, tone = "ink", style }) => {
  const { colours, size } = useTheme();
  return (
    <Ionicons
      name={name}
      size={size(points)}
      color={colours[tone]}
      style={style}
      aria-hidden
    />
  );
};

export default Icon;
