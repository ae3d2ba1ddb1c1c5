import createStyles from "../../../theme/createStyles";

export default createStyles(({ colours, size }) => ({
  input: {
    minHeight: size(49),
    padding: size(12),
    borderRadius: size(12),
    borderWidth: 1,
    borderColor: colours.control,
    outlineColor: colours.brand,
    backgroundColor: colours.card,
    color: colours.ink,
    // Safari zooms the page in on anything smaller.
    fontSize: 16,
  },
  multiline: { minHeight: size(120), textAlignVertical: "top" },
  invalid: { borderColor: colours.danger, outlineColor: colours.danger },
}));
