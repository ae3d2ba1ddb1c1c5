import Constants from "expo-constants";
import { useEffect, useMemo, useRef, useState } from "react";
import {
  PixelRatio,
  Platform,
  StyleSheet,
  useWindowDimensions,
} from "react-native";
import NativeMap, { Polyline, UrlTile } from "react-native-maps";
import { useTheme } from "../../theme/ThemeProvider";
import Pin from "./Pin";
import { boundsOf, herePin, PATH } from "./shapes";
import useMarkers from "./useMarkers";

const TILE_POINTS = 256;
// Tiles come at twice their size in points. Unless it is told, iOS shows a quarter of each.
const TILE_PIXELS = 512;
const ROOM_AROUND_FIT = 1.4;

// Android measures dashes in pixels.
const DASHES = PATH.dashes.map((points) =>
  Platform.OS === "android" ? points * PixelRatio.get() : points,
);

// iOS throws on a centre beyond 180°.
const wrapped = (lng) => lng - 360 * Math.round(lng / 360);

// On Android react-native-maps runs on Google's SDK, which crashes without its key.
export const hasPlatformKey = () =>
  Platform.OS !== "android" || Constants.expoConfig.extra.hasAndroidMapsKey;

const TileMap = ({
  tileUrl,
  pins,
  paths,
  fit,
  fitKey,
  here,
  onPinPress,
  onViewChange,
}) => {
  const { colours } = useTheme();
  const { width } = useWindowDimensions();
  const map = useRef(null);
  const [isReady, setReady] = useState(false);
  const { markers, generation } = useMarkers(
    here ? [herePin(here), ...pins] : pins,
  );

  const { west, south, east, north } = boundsOf(fit);
  const region = useMemo(
    () => ({
      latitude: (north + south) / 2,
      longitude: wrapped((east + west) / 2),
      latitudeDelta: (north - south) * ROOM_AROUND_FIT,
      longitudeDelta: (east - west) * ROOM_AROUND_FIT,
    }),
    [west, south, east, north],
  );
  useEffect(() => {
    if (isReady) map.current.animateToRegion(region);
  }, [isReady, region, fitKey]);

  const reportView = ({ latitude, longitude, latitudeDelta, longitudeDelta }) =>
    onViewChange?.({
      west: longitude - longitudeDelta / 2,
      south: latitude - latitudeDelta / 2,
      east: longitude + longitudeDelta / 2,
      north: latitude + latitudeDelta / 2,
      zoom: Math.log2((360 * width) / (TILE_POINTS * longitudeDelta)),
    });

  return (
    <NativeMap
      // New tiles would cover the paths on iOS, and a new path would go in before the markers.
      key={[tileUrl, paths.length, generation].join()}
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      mapType={Platform.OS === "android" ? "none" : "standard"}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => {
        setReady(true);
        reportView(region);
      }}
      onRegionChangeComplete={reportView}
    >
      <UrlTile
        tileSize={TILE_PIXELS}
        urlTemplate={tileUrl}
        shouldReplaceMapContent
        zIndex={-1}
      />
      {paths.map(({ points, dashed, tone = "brand" }, index) => (
        <Polyline
          key={index}
          coordinates={points.map(({ lat, lng }) => ({
            latitude: lat,
            longitude: lng,
          }))}
          strokeColor={colours[tone]}
          strokeWidth={PATH.width}
          lineDashPattern={dashed ? DASHES : undefined}
        />
      ))}
      {markers.map(({ key, pin }) => (
        <Pin
          key={key}
          pin={pin}
          onPress={() => pins.includes(pin) && onPinPress?.(pin)}
        />
      ))}
    </NativeMap>
  );
};

export default TileMap;
