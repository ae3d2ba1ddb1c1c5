import createStyles from "../../../theme/createStyles";

export default createStyles(
  ({ centred, colours, gutter, size, wideWidth }) => ({
    screen: { flex: 1, backgroundColor: colours.page },
    content: { ...centred(), flexGrow: 1, gap: size(12), padding: gutter },
    wide: centred(wideWidth),
    footer: { ...centred(), paddingHorizontal: gutter, paddingTop: size(10) },
  }),
);
