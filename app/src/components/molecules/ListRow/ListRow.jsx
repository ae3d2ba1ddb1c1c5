import { View } from "react-native";
import Icon from "../../atoms/Icon/Icon";
import IconTile from "../../atoms/IconTile/IconTile";
import Stack from "../../atoms/Stack/Stack";
import Text from "../../atoms/Text/Text";
import Touchable from "../../atoms/Touchable/Touchable";
import useStyles from "./styles";

/**
 * A row of a card: an `icon` tile (or any `leading` element), a `title` and a `detail`.
 * `children` sit at the right; without them, a row with `onPress` ends in a chevron.
 */
const ListRow = ({
  icon,
  tone,
  leading,
  title,
  detail,
  children,
  ...props
}) => {
  const styles = useStyles();
  const Surface = props.onPress ? Touchable : View;
  return (
    <Surface style={styles.row} {...props}>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <Stack gap={0} grow>
        <Text variant="label" tone={tone === "danger" ? "danger" : "ink"}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        )}
      </Stack>
      {children ??
        (props.onPress && (
          <Icon name="chevron-forward" tone="muted" size={18} />
        ))}
    </Surface>
  );
};

export default ListRow;
