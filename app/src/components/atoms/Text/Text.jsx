import { Text as NativeText } from "react-native";
import { useTheme } from "../../../theme/ThemeProvider";
import useStyles from "./styles";

/**
 * variant: display, title, heading, label, body, small, caption or overline
 * tone:    a text colour of the theme: ink, muted, brand, verified, perk, danger or white
 */
const Text = ({
  variant = "body",
  tone = "ink",
  bold,
  centred,
  style,
  ...props
}) => {
  const styles = useStyles();
  const { colours } = useTheme();
  return (
    <NativeText
      style={[
        styles.text,
        styles[variant],
        { color: colours[tone] },
        bold && styles.bold,
        centred && styles.centred,
        style,
      ]}
      {...props}
    />
  );
};

export default Text;
