import createStyles from "../../../theme/createStyles";

export default createStyles(({ colours, size }) => {
  const shape = (width, height, radius, backgroundColor) => ({
    width: size(width),
    height: size(height),
    borderRadius: size(radius),
    backgroundColor,
    alignItems: "center",
    justifyContent: "center",
  });
  const at = (left, top, degrees = 0) => ({
    position: "absolute",
    left: size(left),
    top: size(top),
    transform: [{ rotate: `${degrees}deg` }],
  });
  return {
    halo: { ...shape(230, 230, 115, colours.tint.brand), alignSelf: "center" },
    card: { ...shape(112, 140, 16), ...at(116, 30, 10), gap: size(12) },
    code: shape(74, 74, 10, colours.white),
    name: shape(56, 7, 4, colours.white),
    phone: {
      ...shape(104, 184, 20, colours.night),
      ...at(14, 30, -8),
      borderWidth: 4,
      borderColor: colours.control,
    },
    over: { position: "absolute" },
    beam: shape(80, 3, 2, colours.tiles.saffron[0]),
    tick: { ...shape(46, 46, 23, colours.solid.verified), ...at(104, 168) },
  };
});
