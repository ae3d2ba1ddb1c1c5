import createStyles from "../../../theme/createStyles";

export default createStyles(({ centred, gutter, size, wideWidth }) => ({
  tabs: {
    ...centred(wideWidth),
    paddingHorizontal: gutter,
    paddingTop: size(10),
  },
  chipBar: { ...centred(wideWidth), flexGrow: 0, flexShrink: 0 },
  chips: { gap: size(8), paddingHorizontal: gutter, paddingTop: size(4) },
}));
