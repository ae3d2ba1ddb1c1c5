import { createReadStream } from "node:fs";
import { SetupError } from "../errors.js";

const READERS = {
  ".pbf": async (file) =>
    (await import("./readPbf.js")).readPbf(createReadStream(file)),
  ".osm": async (file) =>
    (await import("./readXml.js")).readXml(createReadStream(file, "utf8")),
};

const FILE_PROBLEMS = {
  ENOENT: "there is no such file",
  EISDIR: "it is a folder",
  EACCES: "permission is denied",
};

const explain = (file, error) =>
  error.syscall
    ? `Can't read ${file}: ${FILE_PROBLEMS[error.code] ?? error.message}.`
    : `${file} is cut off, damaged or not an OpenStreetMap extract (${error.message}). Download it again.`;

/**
 * Streams an extract: `{type, id, tags}` with a node's `lat` and `lon`, a way's `refs` or a
 * relation's `members`. If the file states its area, `{type: "bounds", south, west, north, east}` comes first.
 */
export const readExtract = async function* (file) {
  const read = READERS[file.slice(-4).toLowerCase()];
  if (!read)
    throw new SetupError(
      `${file} must be an OpenStreetMap extract ending in .osm.pbf or .osm.`,
    );
  try {
    for await (const elements of await read(file)) yield* elements;
  } catch (error) {
    throw new SetupError(explain(file, error));
  }
};
