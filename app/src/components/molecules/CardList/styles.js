import createStyles from "../../../theme/createStyles";

export default createStyles(({ centred, gutter, size, wideWidth }) => ({
  content: {
    ...centred(wideWidth),
    flexGrow: 1,
    paddingHorizontal: gutter,
    paddingTop: size(10),
  },
  narrow: centred(),
  line: { paddingBottom: size(10) },
  cells: { alignItems: "stretch" },
  cell: { flex: 1 },
}));
