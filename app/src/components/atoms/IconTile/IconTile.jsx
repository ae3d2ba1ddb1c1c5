import { View } from "react-native";
import { useTheme } from "../../../theme/ThemeProvider";
import Icon from "../Icon/Icon";
import useStyles from "./styles";

/** An icon on its tone's tint. `large` is the one over an empty state or a dialog. */
const IconTile = ({ icon, tone = "brand", large }) => {
  const styles = useStyles();
  const { colours } = useTheme();
  return (
    <View
      style={[
        styles.tile,
        large && styles.large,
        { backgroundColor: colours.tint[tone] },
      ]}
    >
      <Icon name={icon} tone={tone} size={large ? 42 : 19} />
    </View>
  );
};

export default IconTile;
