import { createContext, useContext, useEffect, useMemo } from "react";
import { useColorScheme, useWindowDimensions } from "react-native";
import { applyAppearance } from "../device/appearance";
import { dark, light } from "./colours";

const DESIGN_WIDTH = 390;
const SCALE = { min: 0.92, max: 1.1 };
const TWO_COLUMNS_FROM = 600;

const ThemeContext = createContext(null);

export const useTheme = () => useContext(ThemeContext);

/** `appearance` is "light", "dark" or "system". */
const ThemeProvider = ({ appearance, children }) => {
  const system = useColorScheme();
  const { width } = useWindowDimensions();
  const isDark = (appearance === "system" ? system : appearance) === "dark";
  const scale = Math.min(SCALE.max, Math.max(SCALE.min, width / DESIGN_WIDTH));
  const columns = width >= TWO_COLUMNS_FROM ? 2 : 1;
  useEffect(() => void applyAppearance(appearance), [appearance]);

  const theme = useMemo(() => {
    const size = (points) => Math.round(points * scale);
    return {
      isDark,
      colours: isDark ? dark : light,
      columns,
      size,
      gutter: size(14),
      // Thumbs don't shrink with the screen.
      touch: Math.max(44, size(44)),
      centred: (maxWidth = 680) => ({
        width: "100%",
        maxWidth,
        alignSelf: "center",
      }),
      wideWidth: 1080,
    };
  }, [isDark, scale, columns]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
};

export default ThemeProvider;
