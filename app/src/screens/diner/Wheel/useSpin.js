import {
  sliceDegrees,
  sliceUnderPointer,
  spinFrom,
} from "@morselway/rules/wheel";
import * as Haptics from "expo-haptics";
import { useEffect, useEffectEvent, useState } from "react";
import {
  Easing,
  useAnimatedReaction,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { showNotice } from "../../../utils/toast";
import useOpenVenue from "../../../utils/useOpenVenue";

const SPIN_MS = 3600;
// Long enough to see where the pointer stopped.
const PAUSE_MS = 1100;
// Inside the first slice of any wheel, not on its edge.
const AT_REST = -15;

const tick = () => void Haptics.selectionAsync();

/** `spin(venues)` turns the wheel, announces the venue under the pointer, and opens it. */
const useSpin = () => {
  const openVenue = useOpenVenue();
  const isMotionReduced = useReducedMotion();
  const rotation = useSharedValue(AT_REST);
  const slice = useSharedValue(null);
  const [turn, setTurn] = useState(null);

  useAnimatedReaction(
    () => rotation.get(),
    (now, before) => {
      const degrees = slice.get();
      if (degrees && Math.floor(now / degrees) !== Math.floor(before / degrees))
        scheduleOnRN(tick);
    },
  );

  const winner = turn?.hasStopped ? turn.venue : null;
  const openWinner = useEffectEvent(() => {
    setTurn(null);
    openVenue(winner);
  });
  useEffect(() => {
    if (!winner) return undefined;
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    showNotice(`The wheel picked ${winner.name}`);
    const timer = setTimeout(() => openWinner(), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [winner]);

  const spin = (venues) => {
    const rest = spinFrom(rotation.get(), venues.length);
    const venue = venues[sliceUnderPointer(rest, venues.length)];
    const stop = () => setTurn({ venue, hasStopped: true });
    if (isMotionReduced) {
      rotation.set(rest);
      return stop();
    }
    setTurn({ venue });
    slice.set(sliceDegrees(venues.length));
    rotation.set(
      withTiming(
        rest,
        { duration: SPIN_MS, easing: Easing.out(Easing.cubic) },
        () => scheduleOnRN(stop),
      ),
    );
  };

  return { rotation, spin, isSpinning: turn !== null, winner };
};

export default useSpin;
