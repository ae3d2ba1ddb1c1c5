import createStyles from "../../../theme/createStyles";

export default createStyles(
  ({ centred, colours, gutter, size, wideWidth }) => ({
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
    photoAbove: { minHeight: size(400) },
    photoBeside: { flex: 1.15, margin: gutter, marginRight: 0 },
    frame: {
      flex: 1,
      overflow: "hidden",
      alignItems: "center",
      justifyContent: "center",
    },
    print: { position: "absolute", pointerEvents: "none" },
    tools: { justifyContent: "center", backgroundColor: colours.card },
  }),
);
