import { Asset } from "expo-asset";
import decoder from "zxing-wasm/reader/zxing_reader.wasm";

const OUR_COPY = { locateFile: () => Asset.fromModule(decoder).uri };

/** Loads the decoder from our server. Left alone, expo-camera would fetch it from a CDN. */
export const prepareQrReader = async () => {
  const { prepareZXingModule, purgeZXingModule } =
    await import("barcode-detector");
  await prepareZXingModule({
    overrides: OUR_COPY,
    fireImmediately: true,
  }).catch((error) => {
    // Otherwise the failure would be remembered, and a retry could never work.
    purgeZXingModule();
    throw error;
  });
};

export const CAMERA_HELP =
  "Open this site's settings, beside the browser's address bar, and allow the camera.";
