import createStyles from "../../../theme/createStyles";

export default createStyles(({ size }) => ({
  spinner: { flexGrow: 1, padding: size(40) },
}));
