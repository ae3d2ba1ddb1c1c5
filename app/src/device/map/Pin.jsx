import { Platform, StyleSheet, Text, View } from "react-native";
import { Marker } from "react-native-maps";
import { useTheme } from "../../theme/ThemeProvider";
import { pinLook } from "./shapes";

const styles = StyleSheet.create({
  target: {
    width: 44,
    height: 44,
    alignItems: "center",
    justifyContent: "center",
  },
  disc: {
    aspectRatio: 1,
    borderRadius: 22,
    borderColor: "white",
    justifyContent: "center",
  },
  text: {
    color: "white",
    fontSize: 13,
    fontWeight: "700",
    textAlign: "center",
  },
});

const Pin = ({ pin, onPress }) => {
  const { diameter, fill, outline } = pinLook(pin, useTheme().colours);
  return (
    <Marker
      coordinate={{ latitude: pin.lat, longitude: pin.lng }}
      anchor={{ x: 0.5, y: 0.5 }}
      // A zIndex reorders the native views, which Android's map can't follow: see useMarkers.
      zIndex={pin.large && Platform.OS === "ios" ? 2 : 1}
      onPress={onPress}
    >
      <View
        accessible
        aria-label={pin.title}
        collapsable={false}
        style={styles.target}
      >
        <View
          style={[
            styles.disc,
            { width: diameter, borderWidth: outline, backgroundColor: fill },
          ]}
        >
          <Text allowFontScaling={false} style={styles.text}>
            {pin.text}
          </Text>
        </View>
      </View>
    </Marker>
  );
};

export default Pin;
