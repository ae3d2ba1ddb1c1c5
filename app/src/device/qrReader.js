/** Phones decode QR codes themselves. */
export const prepareQrReader = async () => {};

export const CAMERA_HELP =
  "Open Settings, turn on Camera for Morselway, then come back here.";
