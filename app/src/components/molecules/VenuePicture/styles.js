import createStyles from "../../../theme/createStyles";

export default createStyles(() => ({
  tile: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
}));
