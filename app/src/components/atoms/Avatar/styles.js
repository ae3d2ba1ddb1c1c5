import createStyles from "../../../theme/createStyles";

export default createStyles(({ size }) => ({
  avatar: {
    width: size(38),
    aspectRatio: 1,
    borderRadius: size(40),
    alignItems: "center",
    justifyContent: "center",
  },
  large: { width: size(64) },
}));
