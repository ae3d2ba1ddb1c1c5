import createStyles from "../../../theme/createStyles";

export default createStyles(({ size }) => ({
  card: { flexGrow: 1 },
  tile: {
    width: size(52),
    height: size(52),
    borderRadius: size(11),
    alignItems: "center",
    justifyContent: "center",
  },
}));
