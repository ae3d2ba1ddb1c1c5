import { View } from "react-native";
import { useTheme } from "../../../theme/ThemeProvider";
import Gradient from "../Gradient/Gradient";
import Touchable from "../Touchable/Touchable";
import useStyles from "./styles";

/** A rounded surface. `edge` adds the thin gradient edge; `onPress` makes all of it a button. */
const Card = ({ edge, style, children, ...props }) => {
  const styles = useStyles();
  const { colours } = useTheme();
  const Surface = props.onPress ? Touchable : View;
  return (
    <Surface style={[styles.card, edge && styles.withEdge, style]} {...props}>
      {edge && (
        <Gradient colours={colours.edge} direction="down" style={styles.edge} />
      )}
      {children}
    </Surface>
  );
};

export default Card;
