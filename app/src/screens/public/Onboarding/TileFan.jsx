import Gradient from "../../../components/atoms/Gradient/Gradient";
import Icon from "../../../components/atoms/Icon/Icon";
import Row from "../../../components/atoms/Row/Row";
import { useTheme } from "../../../theme/ThemeProvider";
import useStyles from "./styles";

const GRADIENTS = ["herb", "roast", "sea", "chilli", "plum"];

const fannedOut = (fromMiddle) => ({
  zIndex: 2 - Math.abs(fromMiddle),
  transform: [
    { translateY: 5 * fromMiddle ** 2 },
    { rotate: `${8 * fromMiddle}deg` },
  ],
});

/** Five `icons` on tiles, spread like a hand of cards. */
const TileFan = ({ icons }) => {
  const styles = useStyles();
  const { colours } = useTheme();
  return (
    <Row gap={0} aria-hidden style={styles.fan}>
      {icons.map((icon, index) => (
        <Gradient
          key={icon}
          colours={colours.tiles[GRADIENTS[index]]}
          direction="diagonal"
          style={[styles.tile, fannedOut(index - 2)]}
        >
          <Icon name={icon} tone="white" size={34} />
        </Gradient>
      ))}
    </Row>
  );
};

export default TileFan;
