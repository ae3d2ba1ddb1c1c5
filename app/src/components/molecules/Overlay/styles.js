import createStyles from "../../../theme/createStyles";

export default createStyles(({ colours }) => ({
  backdrop: { flex: 1, backgroundColor: colours.backdrop },
}));
