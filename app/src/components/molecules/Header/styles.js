import createStyles from "../../../theme/createStyles";

export default createStyles(
  ({ centred, colours, gutter, size, touch, wideWidth }) => ({
    ground: { backgroundColor: colours.solid.brand },
    content: {
      ...centred(wideWidth),
      paddingHorizontal: gutter,
      paddingVertical: size(13),
    },
    bar: { minHeight: touch },
  }),
);
