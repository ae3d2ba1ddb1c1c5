import { photoEndpoints } from "./endpoints.js";
import { purgePlaces } from "./purge.js";
import { refreshPlace } from "./refreshPlace.js";
import { searchAreas } from "./searchAreas.js";
import { openProvider, placeSettings } from "./settings.js";

export default {
  settings: placeSettings,
  services: (settings) => ({ places: openProvider(settings) }),
  endpoints: photoEndpoints,
  jobs: {
    searchAreas: { run: searchAreas },
    refreshPlace: { run: refreshPlace },
    purgePlaces: { schedule: "23 * * * *", run: purgePlaces },
  },
};
