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
  },
  services: ({ MAPBOX_TOKEN }) => ({
    mapTiles: MAPBOX_TOKEN ? mapboxTiles(MAPBOX_TOKEN) : null,
  }),
  appConfig: ({ mapTiles, settings }) => ({
    mapTiles,
    publicUrl: settings.PUBLIC_URL,
  }),
  jobs: {
    forgetLapsedCounters: { schedule: "7 * * * *", run: forgetLapsedCounters },
  },
};
