import createStyles from "../../../theme/createStyles";

export default createStyles(({ colours, size }) => ({
  fill: { flexGrow: 1 },
  top: { flexGrow: 1, alignItems: "flex-start" },
  besideHeart: { paddingBottom: size(2), paddingRight: size(24) },
  heart: { position: "absolute", top: 2, right: 2 },
  ratings: {
    rowGap: size(2),
    paddingTop: size(9),
    borderTopWidth: 1,
    borderTopColor: colours.line,
  },
}));
