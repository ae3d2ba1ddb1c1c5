import createStyles from "../../../theme/createStyles";

export default createStyles(({ colours, size }) => ({
  card: {
    justifyContent: "flex-start",
    gap: size(8),
    padding: size(13),
    borderRadius: size(14),
    overflow: "hidden",
    backgroundColor: colours.card,
    boxShadow: `0 2px 8px ${colours.shadow}`,
  },
  withEdge: { paddingLeft: size(17) },
  edge: { position: "absolute", top: 0, bottom: 0, left: 0, width: 4 },
}));
