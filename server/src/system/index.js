import * as z from "zod";
import { mapboxTiles } from "./mapTiles.js";
import { forgetLapsedCounters } from "./rateLimit.js";

export default {
  settings: {
    MAPBOX_TOKEN: z
      .string()
      .startsWith(
        "pk.",
        "must be a public token (pk.…), since phones receive it",
      )
      .optional(),
    MAPBOX_LOGO_URL: z
      .url({ protocol: /^https$/, error: "must be an https address" })
      .optional(),
  },
  services: (settings) => ({
    mapTiles: settings.MAPBOX_TOKEN ? mapboxTiles(settings) : null,
  }),
  appConfig: ({ mapTiles, settings }) => ({
    mapTiles,
    publicUrl: settings.PUBLIC_URL,
  }),
  jobs: {
    forgetLapsedCounters: { schedule: "7 * * * *", run: forgetLapsedCounters },
  },
};
