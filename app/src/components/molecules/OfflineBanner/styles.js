import createStyles from "../../../theme/createStyles";

export default createStyles(({ colours, size }) => ({
  banner: {
    justifyContent: "center",
    padding: size(8),
    backgroundColor: colours.tint.perk,
  },
}));
