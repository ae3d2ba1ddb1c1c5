import createStyles from "../../../theme/createStyles";

export default createStyles(({ colours, size }) => ({
  prompt: { alignItems: "center", padding: size(4) },
  preview: {
    height: size(200),
    borderRadius: size(10),
    backgroundColor: colours.tint.muted,
  },
  source: { flexGrow: 1 },
}));
