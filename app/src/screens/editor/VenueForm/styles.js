import createStyles from "../../../theme/createStyles";

export default createStyles(({ size }) => ({
  map: {
    height: size(170),
    borderRadius: size(12),
  },
}));
