import { isDistrict, isSettlement } from "./districts.js";
import { locateElements } from "./locateElements.js";
import { isVenue } from "./osmFacts.js";
import { readExtract } from "./readExtract.js";

const PROGRESS_EVERY = 100_000;

const isRegion = (tags) =>
  tags.admin_level === "4" && Boolean(tags["ISO3166-2"]);

const stretch = (box, { lat, lon }) => {
  box.south = Math.min(box.south, lat);
  box.north = Math.max(box.north, lat);
  box.west = Math.min(box.west, lon);
  box.east = Math.max(box.east, lon);
};

/** All that an import needs from a file, read to its end before anything is changed. */
export const surveyExtract = async (file, print) => {
  const extent = { south: 90, west: 180, north: -90, east: -180 };
  const [stated, wanted, regions] = [[], [], []];
  let count = 0;
  let last;

  for await (const element of readExtract(file)) {
    const { type, tags } = element;
    if (type === "bounds") stated.push(element);
    if (type === "node") stretch(extent, element);
    if (isRegion(tags))
      regions.push({ code: tags["ISO3166-2"], name: tags.name });
    // A district's outline is usually cut short, so its middle would be wrong.
    const isMarker =
      type !== "relation" && (isDistrict(tags) || isSettlement(tags));
    if (isMarker || isVenue(tags)) wanted.push(element);
    last = element;
    count += 1;
    if (count % PROGRESS_EVERY === 0)
      print(`  ${count.toLocaleString("en")} map objects read`);
  }

  const located = await locateElements(file, wanted);
  const those = (isWanted) => located.filter(({ tags }) => isWanted(tags));
  return {
    areas: stated.length > 0 ? stated : [extent],
    venues: those(isVenue),
    // These are still in business, so they must not be closed for lack of a position.
    listed: wanted.filter(({ tags }) => isVenue(tags)),
    districts: those(isDistrict),
    settlements: those(isSettlement),
    regions,
    last,
  };
};
