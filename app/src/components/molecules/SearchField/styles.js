import createStyles from "../../../theme/createStyles";

export default createStyles(({ colours, size, touch }) => ({
  field: {
    paddingLeft: size(12),
    borderRadius: size(12),
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: touch,
    paddingHorizontal: size(8),
    color: colours.ink,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
}));
