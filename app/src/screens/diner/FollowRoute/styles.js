import createStyles from "../../../theme/createStyles";

export default createStyles(() => ({ main: { flex: 1 } }));
