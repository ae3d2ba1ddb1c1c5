import createStyles from "../../../theme/createStyles";

export default createStyles(({ colours, size }) => ({
  target: { maxWidth: "100%" },
  chip: {
    justifyContent: "center",
    minHeight: size(36),
    paddingHorizontal: size(13),
    borderRadius: size(20),
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  selected: {
    borderColor: colours.solid.brand,
    backgroundColor: colours.solid.brand,
  },
}));
