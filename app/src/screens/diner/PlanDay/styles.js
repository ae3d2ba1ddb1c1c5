import createStyles from "../../../theme/createStyles";

export default createStyles(({ colours, size }) => ({
  outings: { alignItems: "stretch" },
  outing: {
    flexBasis: "45%",
    flexGrow: 1,
    gap: size(6),
    padding: size(10),
    borderWidth: 2,
    borderColor: colours.card,
  },
  chosen: { borderColor: colours.brand },
  map: { borderRadius: size(14) },
  action: { flexGrow: 1 },
}));
