import createStyles from "../../../theme/createStyles";

const DOT_WIDTH = 14;

export default createStyles(({ colours, size }) => ({
  fill: { flexGrow: 1 },
  top: { flexGrow: 1, alignItems: "flex-start" },
  besideHeart: { paddingBottom: size(2), paddingRight: size(24) },
  // The dot hangs in the margin before it, so at the start of a line it is cut off.
  facts: { overflow: "hidden" },
  beforeDot: { marginRight: size(DOT_WIDTH) },
  fromDot: { marginLeft: -size(DOT_WIDTH), flexShrink: 1 },
  dot: { width: size(DOT_WIDTH), flexShrink: 0 },
  heart: { position: "absolute", top: 2, right: 2 },
  ratings: {
    rowGap: size(2),
    paddingTop: size(9),
    borderTopWidth: 1,
    borderTopColor: colours.line,
  },
}));
