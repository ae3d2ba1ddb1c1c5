import createStyles from "../../../theme/createStyles";

export default createStyles(({ colours, size }) => ({
  complaint: {
    padding: size(10),
    borderRadius: size(10),
    backgroundColor: colours.tint.perk,
  },
  action: { flexGrow: 1 },
}));
