import { useWindowDimensions } from "react-native";
import { useTheme } from "../../../theme/ThemeProvider";
import Text from "../../atoms/Text/Text";

/** As wide as a time at the user's text size, so that the rows line up. */
const TimeColumn = ({ children }) => {
  const { size } = useTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <Text
      variant="small"
      bold
      style={{ width: size(46) * fontScale, flexShrink: 0 }}
    >
      {children}
    </Text>
  );
};

export default TimeColumn;
