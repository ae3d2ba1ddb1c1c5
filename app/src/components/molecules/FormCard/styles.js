import createStyles from "../../../theme/createStyles";

export default createStyles(({ centred, size }) => ({
  card: { ...centred(460), gap: size(14), padding: size(18) },
}));
