import createStyles from "../../../theme/createStyles";

export default createStyles(({ size }) => ({
  pill: {
    flexShrink: 1,
    maxWidth: "100%",
    paddingHorizontal: size(9),
    paddingVertical: size(3),
    borderRadius: size(14),
  },
}));
