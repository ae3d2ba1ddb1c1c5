import createStyles from "../../../theme/createStyles";

export default createStyles(() => ({ instruction: { flex: 1 } }));
