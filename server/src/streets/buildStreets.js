import { copyFile, mkdir, readdir, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { keepBuild, keepExtract, makeWorkFolder } from "./dataFolder.js";
import { loadValhalla, NO_VALHALLA, runValhalla } from "./valhalla.js";
import { valhallaConfig } from "./valhallaConfig.js";

const toFileName = (text) =>
  text
    .normalize()
    .toLowerCase()
    .match(/[\p{L}\p{M}\p{N}]+/gu)
    .join("-");

/** The folder of tiles, or null when Valhalla could make none. */
const buildTiles = async (work, extract) => {
  const [tiles, config] = [join(work, "tiles"), join(work, "valhalla.json")];
  await mkdir(tiles);
  await writeFile(config, JSON.stringify(valhallaConfig(tiles)));
  await runValhalla(["build_tiles", "--config", config, extract], work);

  // The command reports success when its builder aborts. Only a finished one clears its .bin files.
  const made = await readdir(tiles);
  return made.length > 0 && !made.some((name) => name.endsWith(".bin"))
    ? tiles
    : null;
};

const addStreets = async (dataDir, { work, extract, city, name }) => {
  if (!(await loadValhalla())) return NO_VALHALLA;
  const tiles = await buildTiles(work, extract);
  if (!tiles)
    return `No streets were built for ${name}. Check that the extract has streets and is sorted (\`osmium sort\`), and that there is memory to spare.`;
  await keepBuild(dataDir, city, tiles);
  return `Built the streets of ${name}.`;
};

/**
 * Adds or replaces one city's streets, which running servers use from their next leg.
 * Each city is built alone, because Valhalla makes a broken graph of extracts that overlap.
 */
export const buildStreets = async (
  { settings },
  { file, name, country = "" },
  print,
) => {
  const city = toFileName(`${name} ${country}`);
  const work = await makeWorkFolder(settings.DATA_DIR);
  const extract = join(
    work,
    city + (/\.pbf$/i.test(file) ? ".osm.pbf" : ".osm"),
  );
  try {
    await copyFile(file, extract);
    print(await addStreets(settings.DATA_DIR, { work, extract, city, name }));
    await keepExtract(settings.DATA_DIR, extract);
  } finally {
    await rm(work, { recursive: true });
  }
};
