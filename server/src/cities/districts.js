import { fold } from "@morselway/rules/fold";
import { distanceMeters } from "@morselway/rules/geo";
import { middleOf } from "./locateElements.js";
import { textOf } from "./osmFacts.js";

// Extracts cut boundaries short, so a district is a point and how far its name carries.
const REACH_METERS = new Map([
  ["neighbourhood", 600],
  ["quarter", 1000],
  ["village", 1500],
  ["suburb", 2000],
  ["borough", 3000],
]);

const CENTRE_REACH_METERS = 1000;
const NAMED_CENTRE_METERS = 400;

export const isDistrict = (tags) =>
  REACH_METERS.has(tags.place) && textOf(tags.name) !== "";

export const isSettlement = ({ place }) => place === "city" || place === "town";

const nearestTo = (point, places) =>
  places.reduce(
    (best, place) =>
      !best || distanceMeters(point, place) < distanceMeters(point, best)
        ? place
        : best,
    null,
  );

const namesOf = (tags) =>
  Object.keys(tags)
    .filter((key) => /^name(:|$)/.test(key))
    .map((key) => textOf(tags[key]));

const toDistrict = ({ tags, lat, lng }) => ({
  name: textOf(tags.name),
  otherNames: namesOf(tags),
  lat,
  lng,
  reachMeters: REACH_METERS.get(tags.place),
});

const withVenueCounts = (districts, venues) => {
  const counts = new Map();
  for (const venue of venues) {
    const home = nearestTo(
      venue,
      districts.filter(
        (district) => distanceMeters(venue, district) <= district.reachMeters,
      ),
    );
    counts.set(home, (counts.get(home) ?? 0) + 1);
  }
  return districts
    .filter((district) => counts.has(district))
    .map((district) => ({
      ...district,
      kind: "district",
      venueCount: counts.get(district),
    }));
};

const isRepeat = (district, index, all) =>
  all
    .slice(0, index)
    .some(
      (earlier) =>
        distanceMeters(earlier, district) <= 2 * earlier.reachMeters &&
        fold(earlier.name) === fold(district.name),
    );

/** The city, then each of its districts that has venues, once. */
export const listDistricts = ({ districts, settlements, venues }, name) => {
  const marker = settlements.find(({ tags }) =>
    namesOf(tags).map(fold).includes(fold(name)),
  );
  const isAmongVenues =
    marker &&
    distanceMeters(marker, nearestTo(marker, venues)) <= CENTRE_REACH_METERS;
  const { lat, lng } = isAmongVenues
    ? marker
    : nearestTo(middleOf(venues), venues);

  const named = districts
    .map(toDistrict)
    .filter((...each) => !isRepeat(...each));
  // An old town often has no marker but the city's own.
  if (
    isAmongVenues &&
    named.every(
      (district) => distanceMeters(marker, district) > NAMED_CENTRE_METERS,
    )
  )
    named.push({
      name: `${name} centre`,
      otherNames: [],
      lat,
      lng,
      reachMeters: CENTRE_REACH_METERS,
    });

  const otherNames = marker
    ? [marker.tags.name, marker.tags["name:en"]].map(textOf)
    : [];
  return [
    {
      kind: "city",
      name,
      otherNames,
      lat,
      lng,
      reachMeters: 0,
      venueCount: venues.length,
    },
    ...withVenueCounts(named, venues),
  ];
};
