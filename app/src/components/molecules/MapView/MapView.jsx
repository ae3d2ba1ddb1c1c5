import { View } from "react-native";
import { useSelector } from "react-redux";
import TileMap, { hasPlatformKey } from "../../../device/map/TileMap";
import { selectConfig } from "../../../store/config";
import { useTheme } from "../../../theme/ThemeProvider";
import MapCredits from "./MapCredits";
import useStyles from "./styles";

const NONE = [];

export const NO_MAP_REASON = "Maps aren't set up for this Morselway yet.";

export const useHasMap = () =>
  Boolean(useSelector(selectConfig)?.mapTiles) && hasPlatformKey();

/**
 * The map with its credits, or nothing where `useHasMap()` is false.
 * pins:  [{id, lat, lng, title, text?, tone?, large?}], where `tone` is one of `colours.solid`
 * paths: [{points: [{lat, lng}], dashed?, tone?}]
 * fit:   points to keep in view. The map moves only when their bounds or `fitKey` change
 * here:  the user's position
 * onPinPress(pin), onViewChange({west, south, east, north, zoom})
 */
const MapView = ({ pins, paths = NONE, style, ...props }) => {
  const styles = useStyles();
  const { isDark } = useTheme();
  const tiles = useSelector(selectConfig)?.mapTiles;
  if (!useHasMap()) return null;
  return (
    <View style={[styles.frame, style]}>
      <TileMap
        tileUrl={isDark ? tiles.dark : tiles.light}
        pins={pins}
        paths={paths}
        {...props}
      />
      <MapCredits tiles={tiles} />
    </View>
  );
};

export default MapView;
