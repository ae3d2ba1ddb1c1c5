import { View } from "react-native";
import { useTheme } from "../../../theme/ThemeProvider";
import useAnnouncement from "../../../utils/useAnnouncement";
import Icon from "../../atoms/Icon/Icon";
import Text from "../../atoms/Text/Text";
import Touchable from "../../atoms/Touchable/Touchable";
import useStyles from "./styles";

/** A tinted strip of `text`. With `action` ({title, onPress}) all of it is a button. */
const Notice = ({
  text,
  icon = "information-circle",
  tone = "brand",
  action,
}) => {
  const styles = useStyles();
  const { colours } = useTheme();
  useAnnouncement(tone === "danger" && text);
  const style = [styles.notice, { backgroundColor: colours.tint[tone] }];
  const message = (
    <>
      <Icon name={icon} tone={tone} size={22} />
      <Text variant="small" tone={tone} bold style={styles.text}>
        {text}
      </Text>
    </>
  );

  if (!action) {
    return (
      <View role={tone === "danger" ? "alert" : undefined} style={style}>
        {message}
      </View>
    );
  }
  return (
    <Touchable onPress={action.onPress} style={style}>
      {message}
      <Text variant="small" tone={tone} style={styles.action}>
        {action.title}
      </Text>
    </Touchable>
  );
};

export default Notice;
