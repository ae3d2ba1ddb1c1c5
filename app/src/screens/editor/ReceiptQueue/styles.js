import createStyles from "../../../theme/createStyles";

export default createStyles(() => ({
  card: { flexGrow: 1 },
}));
