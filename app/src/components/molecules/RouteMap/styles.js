import createStyles from "../../../theme/createStyles";

export default createStyles(({ size }) => ({
  map: { height: size(220), borderRadius: size(14) },
}));
