import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from "expo-brightness";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Platform } from "react-native";

const TAG = "member-card";

/** Turns the screen fully up and keeps it on. Resolves to how to put both back. */
export const lightUpScreen = async () => {
  const before = await getBrightnessAsync();
  await Promise.allSettled([
    setBrightnessAsync(1),
    activateKeepAwakeAsync(TAG),
  ]);
  return () =>
    Promise.all([
      // On Android, setting the old value would leave automatic brightness off.
      Platform.OS === "android"
        ? restoreSystemBrightnessAsync()
        : setBrightnessAsync(before),
      deactivateKeepAwake(TAG),
    ]);
};
