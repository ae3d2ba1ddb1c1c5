import createStyles from "../../../theme/createStyles";

export default createStyles(({ centred, colours, gutter, size }) => ({
  content: { ...centred(), gap: size(12), padding: gutter },
  slot: { paddingBottom: size(8) },
  stop: {
    flexDirection: "row",
    alignItems: "center",
    gap: 0,
    padding: size(4),
  },
  lifted: { backgroundColor: colours.tint.brand },
  // Or a browser takes the drag for a scroll.
  handle: { touchAction: "none" },
}));
