import createStyles from "../../../theme/createStyles";

export default createStyles(({ colours, size }) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: size(8),
    paddingHorizontal: size(16),
    paddingVertical: size(6),
    overflow: "hidden",
  },
  full: { minHeight: size(49), borderRadius: size(12) },
  compact: { borderRadius: size(24) },
  primary: { backgroundColor: colours.solid.brand },
  outline: {
    borderWidth: 1,
    borderColor: colours.brand,
    backgroundColor: colours.card,
  },
  danger: { backgroundColor: colours.solid.danger },
}));
