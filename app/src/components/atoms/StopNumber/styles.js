import createStyles from "../../../theme/createStyles";

export default createStyles(({ size }) => ({
  disc: {
    width: size(30),
    height: size(30),
    borderRadius: size(15),
    alignItems: "center",
    justifyContent: "center",
  },
}));
