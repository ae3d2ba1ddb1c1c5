import createStyles from "../../../theme/createStyles";

export default createStyles(({ colours, gutter, size }) => ({
  toast: {
    maxWidth: 520,
    marginHorizontal: gutter,
    padding: size(14),
    borderRadius: size(14),
    boxShadow: `0 6px 18px ${colours.glass}`,
  },
  success: { backgroundColor: colours.solid.verified },
  error: { backgroundColor: colours.solid.danger },
}));
