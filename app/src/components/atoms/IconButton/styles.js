import createStyles from "../../../theme/createStyles";

export default createStyles(({ colours, touch }) => ({
  round: {
    width: touch,
    height: touch,
    borderRadius: touch / 2,
    alignItems: "center",
  },
  glass: { backgroundColor: colours.glass },
}));
