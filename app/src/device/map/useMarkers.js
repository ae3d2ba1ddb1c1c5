import { useState } from "react";
import useIsInFront from "../../utils/useIsInFront";

// Android draws a marker once, so a pin with a new look is a new marker.
const keyOf = ({ id, text, tone, large }) => [id, text, tone, large].join();

/**
 * On Android, react-native-maps 1.27 leaves markers behind for good if one is inserted before
 * another, or if they change while the map is out of sight. So new `markers` always come last,
 * and each change out of sight starts a new `generation`, which needs a new map.
 */
const useMarkers = (pins) => {
  const isInFront = useIsInFront();
  const [shown, setShown] = useState({ keys: [], generation: 0 });

  const byKey = new Map(pins.map((pin) => [keyOf(pin), pin]));
  const staying = shown.keys.filter((key) => byKey.has(key));
  const keys = [...new Set([...staying, ...byKey.keys()])];
  if (String(keys) !== String(shown.keys))
    setShown({ keys, generation: shown.generation + (isInFront ? 0 : 1) });

  return {
    markers: keys.map((key) => ({ key, pin: byKey.get(key) })),
    generation: shown.generation,
  };
};

export default useMarkers;
