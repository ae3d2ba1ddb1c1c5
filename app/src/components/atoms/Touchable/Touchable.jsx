import { Pressable } from "react-native";
import useStyles from "./styles";

/** Whatever can be tapped: large enough for a thumb, and dimmed while pressed. */
const Touchable = ({ role = "button", label, disabled, style, ...props }) => {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
};

export default Touchable;
