/** A browser can't set the brightness, but most can keep the screen on. */
export const lightUpScreen = async () => {
  const lock = await navigator.wakeLock?.request("screen");
  return () => lock?.release();
};
