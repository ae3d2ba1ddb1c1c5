import createStyles from "../../../theme/createStyles";

export default createStyles(
  ({ centred, colours, gutter, isDark, size, touch, wideWidth }) => {
    const floating = {
      position: "absolute",
      boxShadow: `0 3px 10px ${colours.glass}`,
    };
    return {
      chipBar: { ...centred(wideWidth), flexGrow: 0, flexShrink: 0 },
      chips: { gap: size(8), paddingHorizontal: gutter, paddingTop: size(8) },
      viewToggle: {
        ...floating,
        bottom: size(22),
        alignSelf: "center",
        backgroundColor: isDark ? colours.solid.brand : colours.night,
      },
      map: { flex: 1, marginTop: size(8) },
      showAll: {
        ...floating,
        top: size(20),
        right: gutter,
        backgroundColor: colours.card,
      },
      preview: {
        ...centred(480),
        position: "absolute",
        bottom: touch + size(32),
        paddingHorizontal: gutter,
        pointerEvents: "box-none",
      },
      next: { alignSelf: "flex-end" },
    };
  },
);
