import createStyles from "../../../theme/createStyles";

export default createStyles(({ columns, gutter }) => ({
  // On a phone the map runs from edge to edge, right under the header.
  map:
    columns > 1
      ? {}
      : { marginTop: -gutter, marginHorizontal: -gutter, borderRadius: 0 },
  start: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: gutter,
  },
  half: { flex: 1 },
}));
