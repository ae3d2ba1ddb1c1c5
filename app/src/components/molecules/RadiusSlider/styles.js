import createStyles from "../../../theme/createStyles";

export default createStyles(({ touch }) => ({
  slider: { flex: 1, height: touch },
}));
