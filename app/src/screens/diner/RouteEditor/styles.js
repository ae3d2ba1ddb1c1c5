import createStyles from "../../../theme/createStyles";

export default createStyles(({ centred, colours, gutter, size }) => ({
  list: { flex: 1 },
  frame: { ...centred(), flex: 1 },
  content: { padding: gutter },
  head: { paddingBottom: size(8) },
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
