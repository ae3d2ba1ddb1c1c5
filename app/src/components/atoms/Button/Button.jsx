import { ActivityIndicator, StyleSheet } from "react-native";
import { useTheme } from "../../../theme/ThemeProvider";
import Gradient from "../Gradient/Gradient";
import Icon from "../Icon/Icon";
import Text from "../Text/Text";
import Touchable from "../Touchable/Touchable";
import useStyles from "./styles";

const TEXT_TONES = {
  primary: "white",
  outline: "brand",
  plain: "brand",
  danger: "white",
};

/**
 * variant: primary, outline, plain or danger
 * busy:    shows a spinner and takes no taps
 * compact: a pill for use inside rows and cards
 */
const Button = ({
  title,
  icon,
  variant = "primary",
  tone = TEXT_TONES[variant],
  busy,
  compact,
  disabled,
  style,
  ...props
}) => {
  const styles = useStyles();
  const { colours } = useTheme();
  return (
    <Touchable
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        compact ? styles.compact : styles.full,
        styles[variant],
        style,
      ]}
      {...props}
    >
      {variant === "primary" && <Gradient style={StyleSheet.absoluteFill} />}
      {busy ? (
        <ActivityIndicator color={colours[tone]} aria-hidden />
      ) : (
        icon && <Icon name={icon} tone={tone} size={18} />
      )}
      <Text variant={compact ? "small" : "label"} tone={tone} bold centred>
        {title}
      </Text>
    </Touchable>
  );
};

export default Button;
