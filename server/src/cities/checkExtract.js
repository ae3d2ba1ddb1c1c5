import { distanceMeters } from "@morselway/rules/geo";
import { SetupError } from "../errors.js";

const SAME_CITY_METERS = 50_000;
const ENOUGH_TO_TELL = 3;

export const checkContents = ({ venues }, { file, country }) => {
  if (venues.length === 0)
    throw new SetupError(
      `${file} holds no named places to eat or drink. Is it the right extract?`,
    );

  const stated = venues
    .map(({ tags }) => tags["addr:country"])
    .filter((code) => /^[A-Z]{2}$/.test(code));
  if (stated.length >= ENOUGH_TO_TELL && !stated.includes(country))
    throw new SetupError(
      `The addresses in ${file} are in ${stated[0]}, not ${country}. Check the file and --country.`,
    );
};

export const checkSameCity = (earlierCentre, centre, { file, name }) => {
  const meters = earlierCentre ? distanceMeters(earlierCentre, centre) : 0;
  if (meters > SAME_CITY_METERS)
    throw new SetupError(
      `${file} lies ${Math.round(meters / 1000)} km from the ${name} that was imported before. Check the file, or give this city another --name.`,
    );
};

/** PBF has no end marker, so a file cut between two blocks shows only in what it lacks. */
export const checkComplete = ({ last }, gone, { file }) => {
  if (!/\.pbf$/i.test(file) || last.type === "relation") return;
  const pastTheEnd = gone.filter(({ sourceId }) => {
    const [, type, id] = sourceId.match(/^osm_(.)(.+)/);
    return (
      ("nwr".indexOf(type) - "nwr".indexOf(last.type[0]) || id - last.id) > 0
    );
  });
  if (pastTheEnd.length >= ENOUGH_TO_TELL)
    throw new SetupError(
      `${file} looks cut off: it ends before ${pastTheEnd.length} venues that were imported earlier. Download it again.`,
    );
};
