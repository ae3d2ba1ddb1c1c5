import createStyles from "../../../theme/createStyles";

export default createStyles(({ touch }) => ({
  target: { minHeight: touch, minWidth: touch, justifyContent: "center" },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
}));
