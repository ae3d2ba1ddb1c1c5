import createStyles from "../../../theme/createStyles";

export default createStyles(({ colours, size }) => {
  const circle = (points) => ({
    width: size(points),
    height: size(points),
    borderRadius: size(points),
  });
  const plate = {
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colours.card,
  };
  return {
    wheel: {
      ...circle(326),
      ...plate,
      alignSelf: "center",
      marginTop: size(20),
      marginBottom: size(6),
      boxShadow: `0 6px 22px ${colours.shadow}`,
    },
    disc: { ...circle(312), overflow: "hidden" },
    spoke: { alignItems: "flex-end", justifyContent: "center" },
    name: { maxWidth: size(104), marginRight: size(14), textAlign: "right" },
    hub: { ...circle(58), ...plate, position: "absolute" },
    pointer: {
      position: "absolute",
      top: -size(10),
      width: size(34),
      height: size(34),
    },
    chips: { rowGap: 0, justifyContent: "center" },
  };
});
