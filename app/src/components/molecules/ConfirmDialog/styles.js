import createStyles from "../../../theme/createStyles";

export default createStyles(({ centred, colours, size }) => ({
  overlay: { justifyContent: "center", paddingHorizontal: size(24) },
  dialog: {
    ...centred(380),
    flexGrow: 0,
    marginBottom: size(40),
    borderRadius: size(22),
    backgroundColor: colours.card,
  },
}));
