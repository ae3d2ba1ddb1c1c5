import { randomUUID } from "node:crypto";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import escape from "escape-html";
import { importCity } from "../../src/cities/importCity.js";

const tagsXml = (tags) =>
  Object.entries(tags)
    .map(([key, value]) => `<tag k="${key}" v="${escape(value)}"/>`)
    .join("");

export const node = (id, lat, lon, tags = {}) =>
  `<node id="${id}" lat="${lat}" lon="${lon}">${tagsXml(tags)}</node>`;

export const way = (id, refs, tags = {}) =>
  `<way id="${id}">${refs.map((ref) => `<nd ref="${ref}"/>`).join("")}${tagsXml(tags)}</way>`;

export const relation = (id, wayId, tags) =>
  `<relation id="${id}"><member type="way" ref="${wayId}" role="outer"/>${tagsXml(tags)}</relation>`;

export const bounds = (south, west, north, east) =>
  `<bounds minlat="${south}" minlon="${west}" maxlat="${north}" maxlon="${east}"/>`;

export const cafe = (name, tags) => ({ amenity: "cafe", name, ...tags });

export const osm = (...elements) =>
  `<?xml version="1.0" encoding="UTF-8"?>\n<osm version="0.6">\n${elements.join("\n")}\n</osm>\n`;

const writeExtract = async ({ settings }, content, ending = ".osm") => {
  const file = join(settings.DATA_DIR, randomUUID() + ending);
  await writeFile(file, content);
  return file;
};

/** Imports `content` as a city, and gives what the import printed. */
export const importExtract = async (server, content, { ending, ...city }) => {
  const lines = [];
  const file = await writeExtract(server, content, ending);
  await importCity(server.context, { file, country: "DE", ...city }, (line) =>
    lines.push(line),
  );
  return lines.join("\n");
};
