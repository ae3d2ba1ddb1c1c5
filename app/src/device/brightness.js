import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from "expo-brightness";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Platform } from "react-native";

const TAG = "member-card";

// On Android, setting the old value would leave automatic brightness off, and reading it can throw.
const howToDim = async () => {
  if (Platform.OS === "android") return restoreSystemBrightnessAsync;
  const before = await getBrightnessAsync();
  return () => setBrightnessAsync(before);
};

/** Turns the screen fully up and keeps it on. Resolves to how to put both back. */
export const lightUpScreen = async () => {
  const dim = await howToDim();
  await Promise.allSettled([
    setBrightnessAsync(1),
    activateKeepAwakeAsync(TAG),
  ]);
  return () => Promise.all([dim(), deactivateKeepAwake(TAG)]);
};
