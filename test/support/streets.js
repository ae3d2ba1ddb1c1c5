import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { EARTH_RADIUS_METERS, toRadians } from "@morselway/rules/geo";
import { buildStreets } from "@morselway/server/streets/buildStreets";
import { CENTRE, metersNorth } from "./venues.js";

const BLOCK_METERS = 250;
const LINES = [...Array(15).keys()];

/** The position so many meters north and east of CENTRE. */
export const pointAt = (north, east = 0) => ({
  lat: metersNorth(north).lat,
  lng:
    CENTRE.lng +
    east / EARTH_RADIUS_METERS / toRadians(1) / Math.cos(toRadians(CENTRE.lat)),
});

const junctionId = (row, column) => 1 + row * LINES.length + column;

const way = ([name, junctions], index) =>
  `<way id="${index + 1}">${junctions.map((id) => `<nd ref="${id}"/>`).join("")}<tag k="highway" v="residential"/><tag k="name" v="${name}"/></way>`;

const gridExtract = (north, streetName) => {
  const junctions = LINES.flatMap((row) =>
    LINES.map((column) => {
      const { lat, lng } = pointAt(
        north + row * BLOCK_METERS,
        column * BLOCK_METERS,
      );
      return `<node id="${junctionId(row, column)}" lat="${lat.toFixed(7)}" lon="${lng.toFixed(7)}"/>`;
    }),
  );
  const ways = LINES.flatMap((line) => [
    [`${streetName} ${line}`, LINES.map((row) => junctionId(row, line))],
    [`Lane ${line}`, LINES.map((column) => junctionId(line, column))],
  ]);
  return `<osm version="0.6">${junctions.join("")}${ways.map(way).join("")}</osm>`;
};

/** Builds streets from an extract's text, and gives what the import printed. */
export const importStreets = async ({ context }, name, extract) => {
  const file = join(context.settings.DATA_DIR, "upload.osm");
  await writeFile(file, extract);
  const printed = [];
  await buildStreets(context, { file, name, country: "DE" }, (line) =>
    printed.push(line),
  );
  return printed.join("\n");
};

/** A 3.5 km grid of 250 m blocks, north-east from `pointAt(north)`. Avenues run north, lanes east. */
export const addStreetGrid = (
  server,
  { name = "Gridton", north = 0, streetName = "Avenue" } = {},
) => importStreets(server, name, gridExtract(north, streetName));
