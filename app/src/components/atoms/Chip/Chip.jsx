import Icon from "../Icon/Icon";
import Row from "../Row/Row";
import Text from "../Text/Text";
import Touchable from "../Touchable/Touchable";
import useStyles from "./styles";

/** A tappable pill. Its `role` is button, or checkbox or radio when `selected` is a choice. */
const Chip = ({
  title,
  icon,
  trailingIcon,
  selected = false,
  role = "button",
  ...props
}) => {
  const styles = useStyles();
  const tone = selected ? "white" : "ink";
  return (
    <Touchable
      role={role}
      aria-checked={role === "button" ? undefined : selected}
      style={styles.target}
      {...props}
    >
      <Row gap={5} style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} tone={tone} size={15} />}
        <Text variant="small" tone={tone} bold numberOfLines={1}>
          {title}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} tone={tone} size={15} />}
      </Row>
    </Touchable>
  );
};

export default Chip;
