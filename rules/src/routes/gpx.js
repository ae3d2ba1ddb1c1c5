import { fold } from "../fold.js";
import { legPoints } from "./legs.js";
import { pathOf, travelledLegs } from "./path.js";

export const GPX_TYPE = "application/gpx+xml";

// XML has no way to write control characters, not even escaped.
const asText = (text) =>
  text
    .replace(/[\p{Cc}\ufffe\uffff]/gu, " ")
    .replace(/[<>&]/g, (sign) => `&#${sign.charCodeAt(0)};`);

const at = ({ lat, lng }) => `lat="${lat.toFixed(6)}" lon="${lng.toFixed(6)}"`;

const waypoint = ({ venue, order }) =>
  `<wpt ${at(venue)}><name>${order + 1}. ${asText(venue.name)}</name><desc>${asText(venue.address ?? "")}</desc></wpt>`;

const segment = (leg) =>
  `<trkseg>${legPoints(leg)
    .map((point) => `<trkpt ${at(point)}/>`)
    .join("")}</trkseg>`;

/** The route as GPX 1.1: a waypoint for each stop in business, and a track along the legs. */
export const toGpx = (route) => {
  const name = `<name>${asText(route.title)}</name>`;
  return [
    `<?xml version="1.0" encoding="UTF-8"?>`,
    `<gpx version="1.1" creator="Morselway" xmlns="http://www.topografix.com/GPX/1/1">`,
    `<metadata>${name}<copyright author="OpenStreetMap contributors"><license>https://www.openstreetmap.org/copyright</license></copyright></metadata>`,
    ...pathOf(route)
      .filter(({ skipped }) => !skipped)
      .map(waypoint),
    `<trk>${name}`,
    ...travelledLegs(route).map(segment),
    `</trk></gpx>\n`,
  ].join("\n");
};

export const gpxFileName = ({ title }) =>
  `${
    fold(title)
      .match(/[a-z0-9]+/g)
      ?.join("-") ?? "route"
  }.gpx`;
