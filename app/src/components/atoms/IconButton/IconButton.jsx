import Icon from "../Icon/Icon";
import Touchable from "../Touchable/Touchable";
import useStyles from "./styles";

/** A round button named by `label`. `glass` is the translucent kind for gradients and photos. */
const IconButton = ({
  icon,
  glass,
  tone = glass ? "white" : "muted",
  style,
  ...props
}) => {
  const styles = useStyles();
  return (
    <Touchable style={[styles.round, glass && styles.glass, style]} {...props}>
      <Icon name={icon} tone={tone} size={22} />
    </Touchable>
  );
};

export default IconButton;
