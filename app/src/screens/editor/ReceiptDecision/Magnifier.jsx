import { Image } from "expo-image";
import { useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import IconButton from "../../../components/atoms/IconButton/IconButton";
import Row from "../../../components/atoms/Row/Row";
import useStyles from "./styles";
import { MAX_SCALE, pan, WHOLE, zoom } from "./zoom";

const BUTTON_STEP = 2;
const DOUBLE_TAP_STEP = 3;

/** A photo to pinch, drag and double-tap, with buttons that do the same and turn it. */
const Magnifier = ({ uri }) => {
  const styles = useStyles();
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [view, setView] = useState(WHOLE);
  const [turns, setTurns] = useState(0);

  const isZoomed = view.scale > 1;
  const zoomAt = (factor, focus) =>
    setView((current) => zoom(current, frame, factor, focus));
  // The name is at a receipt's top, so that is where the first step goes.
  const step = (factor) =>
    zoomAt(factor, { x: frame.width / 2, y: isZoomed ? frame.height / 2 : 0 });

  const gestures = Gesture.Simultaneous(
    Gesture.Pinch()
      .withTestId("pinch")
      .runOnJS(true)
      .onChange(({ scaleChange, focalX, focalY }) =>
        zoomAt(scaleChange, { x: focalX, y: focalY }),
      ),
    // Until the photo is zoomed, a drag scrolls the screen.
    Gesture.Pan()
      .withTestId("drag")
      .runOnJS(true)
      .enabled(isZoomed)
      .minDistance(1)
      .enableTrackpadTwoFingerGesture(true)
      .onChange(({ changeX, changeY }) =>
        setView((current) => pan(current, frame, { x: changeX, y: changeY })),
      ),
    Gesture.Tap()
      .runOnJS(true)
      .numberOfTaps(2)
      .maxDistance(12)
      .onStart((point) =>
        isZoomed ? setView(WHOLE) : zoomAt(DOUBLE_TAP_STEP, point),
      ),
  );

  const { width, height } = frame;
  const placement = {
    ...(turns % 2 ? { width: height, height: width } : { width, height }),
    transform: [
      { translateX: view.x },
      { translateY: view.y },
      { scale: view.scale },
      { rotate: `${turns * 90}deg` },
    ],
  };

  return (
    <>
      <GestureDetector
        gesture={gestures}
        touchAction={isZoomed ? "none" : "pan-y"}
      >
        <View
          testID="receipt-frame"
          collapsable={false}
          style={styles.frame}
          onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
        >
          <View testID="receipt-photo" style={[styles.print, placement]}>
            <Image
              source={uri}
              accessible
              accessibilityLabel="Photo of the receipt"
              contentFit="contain"
              cachePolicy="none"
              allowDownscaling={false}
              style={styles.fill}
            />
          </View>
        </View>
      </GestureDetector>
      <Row style={styles.tools}>
        <IconButton
          icon="add"
          label="Zoom in"
          disabled={view.scale === MAX_SCALE}
          onPress={() => step(BUTTON_STEP)}
        />
        <IconButton
          icon="remove"
          label="Zoom out"
          disabled={!isZoomed}
          onPress={() => step(1 / BUTTON_STEP)}
        />
        <IconButton
          icon="reload"
          label="Turn the photo"
          onPress={() => setTurns((turns + 1) % 4)}
        />
      </Row>
    </>
  );
};

export default Magnifier;
