import createStyles from "../../../theme/createStyles";

export default createStyles(({ size }) => ({
  code: {
    fontSize: size(24),
    fontWeight: "700",
    letterSpacing: size(6),
    textAlign: "center",
  },
  others: { justifyContent: "space-evenly" },
}));
