import createStyles from "../../../theme/createStyles";

export default createStyles(({ colours, size }) => ({
  mark: { width: size(34), height: size(34) },
  skip: { backgroundColor: colours.glass },
  fan: {
    justifyContent: "center",
    paddingTop: size(26),
    paddingBottom: size(30),
  },
  tile: {
    width: size(80),
    height: size(88),
    marginHorizontal: -size(7),
    alignItems: "center",
    justifyContent: "center",
    borderRadius: size(20),
    boxShadow: `0 4px 12px ${colours.glass}`,
  },
  intro: { paddingVertical: size(12) },
}));
