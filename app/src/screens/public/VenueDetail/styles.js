import createStyles from "../../../theme/createStyles";

export default createStyles(({ centred, colours, gutter, size }) => ({
  topBar: { position: "absolute", top: 0, left: 0, right: 0, zIndex: 1 },
  topButtons: { paddingHorizontal: gutter, paddingVertical: size(13) },
  topTitle: { flex: 1 },
  photoCaption: {
    position: "absolute",
    right: gutter,
    bottom: size(22),
    maxWidth: "80%",
    paddingHorizontal: size(8),
    borderRadius: size(9),
    backgroundColor: colours.backdrop,
  },
  body: {
    ...centred(),
    marginTop: -size(14),
    paddingHorizontal: gutter,
    paddingBottom: gutter,
  },
  ratings: { alignItems: "stretch" },
  ratingTile: {
    justifyContent: "center",
    padding: size(10),
    borderRadius: size(11),
    backgroundColor: colours.tint.muted,
  },
  verifiedTile: { backgroundColor: colours.tint.verified },
  action: { flex: 1, alignItems: "center", gap: size(2) },
  day: { alignItems: "flex-start", marginLeft: size(47) },
  times: { textAlign: "right", fontVariant: ["tabular-nums"] },
  credits: { justifyContent: "center", rowGap: 0, columnGap: size(14) },
}));
