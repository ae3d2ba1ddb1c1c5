import createStyles from "../../../theme/createStyles";

export default createStyles(({ size }) => ({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: size(10),
    padding: size(13),
    borderRadius: size(14),
  },
  text: { flex: 1 },
  action: { fontWeight: "700" },
}));
