import { View } from "react-native";
import { useTheme } from "../../../theme/ThemeProvider";

/** Children from top to bottom, `gap` points apart. `grow` takes the room that is left. */
const Stack = ({ gap = 12, grow, style, ...props }) => {
  const { size } = useTheme();
  return (
    <View
      style={[
        { rowGap: size(gap), columnGap: size(gap) },
        grow && { flex: 1 },
        style,
      ]}
      {...props}
    />
  );
};

export default Stack;
