import { createRandom } from "./random.js";
import { layStreets } from "./streets.js";
import { openVenues } from "./venues.js";

const SEED = 1847;

/** The town's streets and venues, the same every time. */
export const generateTown = () => {
  const random = createRandom(SEED);
  const streets = layStreets(random);
  return { streets, venues: openVenues(streets, random) };
};
