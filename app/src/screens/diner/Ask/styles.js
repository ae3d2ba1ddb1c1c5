import createStyles from "../../../theme/createStyles";

export default createStyles(({ centred, colours, gutter, size, touch }) => ({
  welcome: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
  starters: { alignItems: "center", maxWidth: "100%" },
  conversation: { ...centred(), gap: size(12), paddingHorizontal: gutter },
  bubble: {
    maxWidth: "86%",
    paddingHorizontal: size(14),
    paddingVertical: size(10),
    borderRadius: size(18),
  },
  question: {
    alignSelf: "flex-end",
    borderBottomRightRadius: size(5),
    backgroundColor: colours.solid.brand,
  },
  reply: {
    alignSelf: "flex-start",
    borderBottomLeftRadius: size(5),
    backgroundColor: colours.card,
  },
  chips: { rowGap: 0, justifyContent: "flex-end" },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: touch,
    paddingHorizontal: size(16),
    borderRadius: touch / 2,
    borderWidth: 1,
    borderColor: colours.control,
    backgroundColor: colours.card,
    color: colours.ink,
    fontSize: 16,
  },
  send: { backgroundColor: colours.solid.brand },
}));
