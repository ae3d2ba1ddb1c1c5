import createStyles from "../../../theme/createStyles";

export default createStyles(({ size }) => {
  const font = (points, lineHeight, fontWeight) => ({
    fontSize: size(points),
    lineHeight: size(lineHeight),
    fontWeight,
  });
  return {
    text: { flexShrink: 1 },
    display: font(24, 30, "700"),
    title: font(19, 25, "700"),
    heading: font(17, 22, "700"),
    label: font(15, 20, "600"),
    body: font(15, 21, "400"),
    small: font(14, 19, "400"),
    caption: font(12.5, 17, "400"),
    overline: {
      ...font(12.5, 17, "700"),
      letterSpacing: 0.6,
      textTransform: "uppercase",
    },
    bold: { fontWeight: "600" },
    centred: { textAlign: "center" },
  };
});
