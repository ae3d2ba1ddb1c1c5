import { mergeFeatures } from "./features.js";

/** The real outside services. One that the settings leave out is null. */
export const openServices = (settings) =>
  mergeFeatures((feature) => feature.services?.(settings));
