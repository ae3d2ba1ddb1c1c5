import createStyles from "../../../theme/createStyles";

export default createStyles(
  ({ centred, colours, gutter, size, touch, wideWidth }) => ({
    workbench: { ...centred(wideWidth), flex: 1, flexDirection: "row" },
    fill: { flex: 1 },
    facts: { gap: size(10), padding: gutter },
    buttons: { paddingHorizontal: gutter, paddingTop: size(10) },
    photo: {
      justifyContent: "center",
      overflow: "hidden",
      borderRadius: size(14),
      backgroundColor: colours.line,
    },
    photoAbove: { minHeight: size(360) },
    photoBeside: { flex: 1.15, margin: gutter, marginRight: 0 },
    frame: {
      position: "absolute",
      inset: 0,
      alignItems: "center",
      justifyContent: "center",
    },
    print: { pointerEvents: "none" },
    tools: {
      position: "absolute",
      right: size(8),
      bottom: size(8),
      borderRadius: touch / 2,
      backgroundColor: colours.backdrop,
    },
  }),
);
