import createStyles from "../../../theme/createStyles";

export default createStyles(({ colours }) => ({
  frame: { overflow: "hidden", backgroundColor: colours.line },
  logo: { position: "absolute", left: 8, bottom: 20, width: 88, height: 23 },
  credits: {
    position: "absolute",
    right: 0,
    bottom: 0,
    paddingHorizontal: 6,
    borderTopLeftRadius: 6,
    backgroundColor: colours.card,
  },
  credit: { fontSize: 11, lineHeight: 18 },
}));
