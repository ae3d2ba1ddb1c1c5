import createStyles from "../../../theme/createStyles";

export default createStyles(({ colours, size }) => ({
  mark: { width: size(34), height: size(34) },
  skip: { backgroundColor: colours.glass },
  intro: { paddingVertical: size(12) },
}));
