import { mkdir, mkdtemp, readdir, rename, rm } from "node:fs/promises";
import { basename, join, resolve } from "node:path";

// DATA_DIR/extracts/<city>.osm.pbf    what the city was imported from
// DATA_DIR/streets/<city>.<number>/   Valhalla's tiles; the highest number is in use

const listFolder = async (folder, pattern) => {
  const names = await readdir(folder).catch((error) => {
    if (error.code === "ENOENT") return [];
    throw error;
  });
  return names
    .filter((name) => pattern.test(name))
    .map((name) => join(folder, name));
};

const moveInto = async (folder, path, name) => {
  await mkdir(folder, { recursive: true });
  await rename(path, join(folder, name));
};

const cityOf = (path) => basename(path).split(".")[0];
const numberOf = (build) => Number(basename(build).split(".")[1]);

const listBuilds = async (dataDir) =>
  (await listFolder(resolve(dataDir, "streets"), /\.\d+$/)).sort(
    (one, other) => numberOf(one) - numberOf(other),
  );

export const listExtracts = (dataDir) =>
  listFolder(resolve(dataDir, "extracts"), /\.osm(\.pbf)?$/);

/** Each city's newest folder of tiles. */
export const currentBuilds = async (dataDir) => {
  const builds = await listBuilds(dataDir);
  return [...new Map(builds.map((build) => [cityOf(build), build])).values()];
};

/** A folder on the same disk, so that finished work moves into place in one step. */
export const makeWorkFolder = async (dataDir) => {
  await mkdir(dataDir, { recursive: true });
  return mkdtemp(resolve(dataDir, "importing-"));
};

export const keepExtract = async (dataDir, file) => {
  for (const earlier of await listExtracts(dataDir)) {
    if (cityOf(earlier) === cityOf(file)) await rm(earlier);
  }
  await moveInto(resolve(dataDir, "extracts"), file, basename(file));
};

/** The build before this one stays, since a server may be reading it just now. */
export const keepBuild = async (dataDir, city, tiles) => {
  const earlier = (await listBuilds(dataDir)).filter(
    (build) => cityOf(build) === city,
  );
  const number = Math.max(0, ...earlier.map(numberOf)) + 1;
  await moveInto(resolve(dataDir, "streets"), tiles, `${city}.${number}`);
  for (const build of earlier.slice(0, -1))
    await rm(build, { recursive: true });
};
