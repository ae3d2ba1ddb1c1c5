import createStyles from "../../../theme/createStyles";

export default createStyles(({ centred, colours, gutter, size }) => ({
  access: {
    ...centred(420),
    flexGrow: 1,
    justifyContent: "center",
    gap: size(14),
    padding: size(24),
  },
  viewfinder: {
    flex: 1,
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: colours.night,
  },
  aim: { alignItems: "center", gap: size(20) },
  hint: {
    paddingHorizontal: size(16),
    paddingVertical: size(8),
    borderRadius: size(20),
    overflow: "hidden",
    backgroundColor: colours.night,
  },
  torch: {
    position: "absolute",
    top: gutter,
    right: gutter,
    backgroundColor: colours.backdrop,
  },
  lit: { backgroundColor: colours.solid.perk },
  outcome: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    maxHeight: "100%",
  },
  outcomeContent: { ...centred(480), padding: gutter },
  panel: { padding: size(18), borderRadius: size(22) },
  offer: { gap: size(14), paddingBottom: size(6) },
  perk: {
    padding: size(16),
    borderRadius: size(14),
    backgroundColor: colours.tint.perk,
  },
  confirm: { minHeight: size(62) },
  middle: { alignSelf: "center" },
  headline: { fontSize: size(30), lineHeight: size(36) },
  choices: { marginTop: size(8) },
  glass: { backgroundColor: colours.glass },
}));
