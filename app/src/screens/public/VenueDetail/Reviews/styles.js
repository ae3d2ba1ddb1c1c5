import createStyles from "../../../../theme/createStyles";

export default createStyles(({ colours }) => ({
  track: { height: 6, borderRadius: 3, backgroundColor: colours.line },
  fill: { height: 6, borderRadius: 3, backgroundColor: colours.verified },
}));
