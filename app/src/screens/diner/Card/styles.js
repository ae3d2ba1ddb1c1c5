import { StyleSheet } from "react-native";
import createStyles from "../../../theme/createStyles";

export const CODE_POINTS = 208;
export const TILE_RADIUS = 20;

export default createStyles(({ centred, colours, size }) => {
  const [gold] = colours.tiles.saffron;
  return {
    column: centred(400),
    lift: {
      borderRadius: size(24),
      boxShadow: `0 10px 22px -6px ${colours.glass}`,
    },
    card: { borderRadius: size(24), overflow: "hidden" },
    pattern: { ...StyleSheet.absoluteFill, opacity: 0.13 },
    morsel: { position: "absolute" },
    top: { padding: size(16), flexWrap: "wrap" },
    mark: { width: size(28), height: size(28) },
    code: { alignItems: "center", paddingBottom: size(14) },
    tile: {
      flex: 1,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: TILE_RADIUS,
      backgroundColor: colours.white,
    },
    badge: {
      paddingHorizontal: size(11),
      paddingVertical: size(4),
      borderRadius: size(16),
      backgroundColor: colours.glass,
    },
    gold: { backgroundColor: gold },
    goldText: { color: gold },
    warning: { backgroundColor: colours.solid.danger },
    figures: { fontVariant: ["tabular-nums"] },
    stub: {
      paddingHorizontal: size(18),
      paddingVertical: size(13),
      backgroundColor: colours.night,
    },
    tally: { alignItems: "flex-end" },
  };
});
