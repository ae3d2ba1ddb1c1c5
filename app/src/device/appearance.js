import { Appearance } from "react-native";

/** Gives the keyboard, switches and system sheets the app's "light", "dark" or "system". */
export const applyAppearance = (appearance) =>
  Appearance.setColorScheme(
    appearance === "system" ? "unspecified" : appearance,
  );
