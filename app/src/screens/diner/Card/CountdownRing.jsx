import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useTheme } from "../../../theme/ThemeProvider";
import { TILE_RADIUS } from "./styles";

const GAP = 5;
const STROKE = 4;

/** A line around a rounded square `around` points wide. Its bright `share` runs out clockwise. */
const CountdownRing = ({ around, share, children }) => {
  const { colours } = useTheme();
  const side = around + 2 * (GAP + STROKE);
  const radius = TILE_RADIUS + GAP + STROKE / 2;
  const edge = around - 2 * TILE_RADIUS;
  const length = 4 * edge + 2 * Math.PI * radius;
  const corner = (x, y) =>
    `a${radius} ${radius} 0 0 0 ${x * radius} ${y * radius}`;
  const line = {
    d: `M${side / 2} ${STROKE / 2} h${-edge / 2} ${corner(-1, 1)} v${edge} ${corner(1, 1)} h${edge} ${corner(1, -1)} v${-edge} ${corner(-1, -1)} z`,
    fill: "none",
    strokeWidth: STROKE,
    strokeLinecap: "round",
  };

  return (
    <View style={{ width: side, height: side, padding: GAP + STROKE }}>
      <Svg
        aria-hidden
        width={side}
        height={side}
        style={StyleSheet.absoluteFill}
      >
        <Path {...line} stroke={colours.glass} />
        {share > 0 && (
          <Path
            {...line}
            stroke={colours.tiles.saffron[0]}
            strokeDasharray={[length * share, length]}
          />
        )}
      </Svg>
      {children}
    </View>
  );
};

export default CountdownRing;
