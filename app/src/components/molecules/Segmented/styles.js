import createStyles from "../../../theme/createStyles";

export default createStyles(({ colours, size }) => ({
  track: {
    alignItems: "stretch",
    borderRadius: size(12),
    backgroundColor: colours.line,
  },
  segment: {
    flex: 1,
    borderRadius: size(12),
    borderWidth: 3,
    borderColor: colours.line,
  },
  selected: { backgroundColor: colours.card },
}));
