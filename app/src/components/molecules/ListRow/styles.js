import createStyles from "../../../theme/createStyles";

export default createStyles(({ size, touch }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: size(11),
    minHeight: touch,
    paddingVertical: size(2),
  },
}));
