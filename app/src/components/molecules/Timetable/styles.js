import createStyles from "../../../theme/createStyles";

export default createStyles(({ colours, size }) => ({
  rest: { flex: 1 },
  place: { flexGrow: 1, flexShrink: 1, flexBasis: size(110) },
  perk: { marginTop: size(3) },
  leg: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-start",
    gap: size(8),
  },
  thread: {
    alignSelf: "stretch",
    width: 2,
    marginHorizontal: size(30) / 2 - 1,
    borderRadius: 1,
    backgroundColor: colours.border,
  },
  directions: {
    marginBottom: size(10),
    padding: size(12),
    borderRadius: size(12),
    backgroundColor: colours.page,
  },
}));
