import createStyles from "../../../theme/createStyles";

export default createStyles(({ size }) => ({
  tile: {
    width: size(36),
    height: size(36),
    borderRadius: size(10),
    alignItems: "center",
    justifyContent: "center",
  },
  large: { width: size(88), height: size(88), borderRadius: size(28) },
}));
