import createStyles from "../../../theme/createStyles";

export default createStyles(() => ({
  row: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap" },
  spread: { justifyContent: "space-between" },
}));
