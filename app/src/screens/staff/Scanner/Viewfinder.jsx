import { CameraView } from "expo-camera";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import IconButton from "../../../components/atoms/IconButton/IconButton";
import Text from "../../../components/atoms/Text/Text";
import { useTheme } from "../../../theme/ThemeProvider";
import useStyles from "./styles";

const QR_ONLY = { barcodeTypes: ["qr"] };
const CORNERS =
  "M2 24V12A10 10 0 0 1 12 2h12M76 2h12a10 10 0 0 1 10 10v12M98 76v12a10 10 0 0 1-10 10H76M24 98H12A10 10 0 0 1 2 88V76";

const Viewfinder = ({ camera, isIdle, onCode }) => {
  const styles = useStyles();
  const { colours, size } = useTheme();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isOn = camera.status === "ready";
  return (
    <View style={styles.viewfinder}>
      {isOn && (
        <CameraView
          facing="back"
          enableTorch={isTorchOn}
          barcodeScannerSettings={QR_ONLY}
          onBarcodeScanned={({ data }) => onCode(data)}
          onMountError={camera.fail}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isIdle && (
        <View style={styles.aim}>
          <Svg
            aria-hidden
            viewBox="0 0 100 100"
            width={size(230)}
            height={size(230)}
          >
            <Path
              d={CORNERS}
              fill="none"
              stroke={colours.tiles.saffron[0]}
              strokeWidth={2}
              strokeLinecap="round"
            />
          </Svg>
          <Text tone="white" bold centred style={styles.hint}>
            {isOn ? "Point at a member's card" : "Starting the camera"}
          </Text>
        </View>
      )}
      <IconButton
        glass
        icon={isTorchOn ? "flashlight" : "flashlight-outline"}
        label={isTorchOn ? "Turn the torch off" : "Turn the torch on"}
        style={[styles.torch, isTorchOn && styles.lit]}
        onPress={() => setIsTorchOn(!isTorchOn)}
      />
    </View>
  );
};

export default Viewfinder;
