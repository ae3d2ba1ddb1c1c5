import { View } from "react-native";
import { useTheme } from "../../../theme/ThemeProvider";
import Text from "../Text/Text";
import useStyles from "./styles";

/** The disc of the stop at `order`, in one of `colours.solid`. */
const StopNumber = ({ order, tone = "brand" }) => {
  const styles = useStyles();
  const { colours } = useTheme();
  return (
    <View style={[styles.disc, { backgroundColor: colours.solid[tone] }]}>
      <Text variant="small" tone="white" bold allowFontScaling={false}>
        {order + 1}
      </Text>
    </View>
  );
};

export default StopNumber;
