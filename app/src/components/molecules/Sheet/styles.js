import createStyles from "../../../theme/createStyles";

export default createStyles(({ centred, colours, gutter, size }) => ({
  overlay: { justifyContent: "flex-end" },
  sheet: {
    ...centred(560),
    flexShrink: 1,
    borderTopLeftRadius: size(22),
    borderTopRightRadius: size(22),
    backgroundColor: colours.page,
  },
  tall: { flexGrow: 1 },
  top: { padding: size(8), paddingLeft: gutter },
  content: { gap: size(14), paddingHorizontal: gutter, paddingBottom: gutter },
  footer: { padding: gutter, borderTopWidth: 1, borderTopColor: colours.line },
}));
