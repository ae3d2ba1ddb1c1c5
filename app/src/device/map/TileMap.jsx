import Constants from "expo-constants";
import { useEffect, useMemo, useRef, useState } from "react";
import { Platform, StyleSheet, useWindowDimensions } from "react-native";
import NativeMap, { Polyline, UrlTile } from "react-native-maps";
import { useTheme } from "../../theme/ThemeProvider";
import Pin from "./Pin";
import { boundsOf, herePin, PATH } from "./shapes";

const TILE_POINTS = 256;
const ROOM_AROUND_FIT = 1.4;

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

  const { west, south, east, north } = boundsOf(fit);
  const region = useMemo(
    () => ({
      latitude: (north + south) / 2,
      longitude: (east + west) / 2,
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
        key={tileUrl}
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
          lineDashPattern={dashed ? PATH.dashes : undefined}
        />
      ))}
      {here && <Pin pin={herePin(here)} />}
      {pins.map((pin) => (
        <Pin
          key={[pin.id, pin.text, pin.tone, pin.large].join()}
          pin={pin}
          onPress={() => onPinPress?.(pin)}
        />
      ))}
    </NativeMap>
  );
};

export default TileMap;
