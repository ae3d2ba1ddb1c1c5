import createStyles from "../../../theme/createStyles";

export default createStyles(() => ({ star: { alignItems: "center" } }));
