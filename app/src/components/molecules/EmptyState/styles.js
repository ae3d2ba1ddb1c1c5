import createStyles from "../../../theme/createStyles";

export default createStyles(({ centred, size }) => ({
  state: {
    ...centred(400),
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: size(20),
  },
  actions: { alignSelf: "stretch", marginTop: size(6) },
}));
