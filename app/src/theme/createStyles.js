import { StyleSheet } from "react-native";
import { useTheme } from "./ThemeProvider";

/** Turns `(theme) => styles` into a hook that builds them once for each theme. */
const createStyles = (describe) => {
  const sheets = new WeakMap();
  const useStyles = () => {
    const theme = useTheme();
    if (!sheets.has(theme))
      sheets.set(theme, StyleSheet.create(describe(theme)));
    return sheets.get(theme);
  };
  return useStyles;
};

export default createStyles;
