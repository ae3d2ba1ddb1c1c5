import { html as xml } from "@morselway/server/http/markup";
import { generateTown } from "./generateTown.js";
import { positionOf, smooth } from "./ground.js";
import { LANDSCAPE } from "./landscape.js";
import { DISTRICTS } from "./plan.js";
import { TOWN } from "./town.js";

// Far above OpenStreetMap's own ids, so that a real city can be imported beside the town.
const FIRST_NODE_ID = 30_000_000_001;
const FIRST_WAY_ID = 4_000_000_001;

const yesIf = (isSo) => (isSo ? "yes" : undefined);

const venueTags = (venue) => ({
  amenity: venue.kind,
  name: venue.name,
  cuisine: venue.cuisine,
  opening_hours: venue.hours,
  phone: venue.phone,
  website: venue.website,
  "addr:housenumber": venue.houseNumber,
  "addr:street": venue.street,
  "addr:city": TOWN.name,
  "diet:vegan": venue.vegan,
  "diet:vegetarian": venue.vegetarian,
  dog: yesIf(venue.tags.includes("pet_friendly")),
  outdoor_seating: yesIf(venue.atmosphere.includes("outdoor_seating")),
  live_music: yesIf(venue.atmosphere.includes("live_music")),
});

const tagsXml = (tags = {}) =>
  Object.entries(tags).map(
    ([key, value]) => value && xml`<tag k="${key}" v="${value}"/>`,
  );

const nodeXml = ({ lat, lng, tags }, index) =>
  xml`<node id="${FIRST_NODE_ID + index}" version="1" lat="${lat}" lon="${lng}">${tagsXml(tags)}</node>\n`;

const wayXml = ({ nodeIds, tags }, index) =>
  xml`<way id="${FIRST_WAY_ID + index}" version="1">${nodeIds.map((id) => xml`<nd ref="${id}"/>`)}${tagsXml(tags)}</way>\n`;

/** The town as the text of an OpenStreetMap `.osm` file. */
export const townExtract = () => {
  const { streets, venues } = generateTown();
  const nodes = [
    ...venues.map((venue) => ({ ...venue, tags: venueTags(venue) })),
    { ...TOWN.centre, tags: { place: "town", name: TOWN.name } },
    ...DISTRICTS.map(({ name, spot }) => ({
      ...positionOf(spot),
      tags: { place: "suburb", name },
    })),
  ];

  const sharedNodes = new Map();
  const nodeIdAt = (spot) => {
    const key = spot.map((value) => Math.round(value * 1000)).join();
    if (!sharedNodes.has(key)) {
      sharedNodes.set(key, FIRST_NODE_ID + nodes.length);
      nodes.push(positionOf(spot));
    }
    return sharedNodes.get(key);
  };
  const ways = [
    ...streets.map(({ spots, ...tags }) => ({ spots, tags })),
    ...LANDSCAPE,
  ].map(({ spots, tags }) => ({ tags, nodeIds: smooth(spots).map(nodeIdAt) }));

  return String(xml`<?xml version="1.0" encoding="UTF-8"?>
<osm version="0.6" generator="Morselway">
${nodes.map(nodeXml)}${ways.map(wayXml)}</osm>
`);
};
