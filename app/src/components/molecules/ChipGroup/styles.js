import createStyles from "../../../theme/createStyles";

export default createStyles(() => ({
  // Each chip's touch target already spaces the lines.
  chips: { rowGap: 0 },
}));
