import { readdir } from "node:fs/promises";
import { join } from "node:path";
import { valhallaConfig } from "./valhallaConfig.js";

// The level of Valhalla's grid that holds local streets, in squares of a quarter degree.
const LOCAL_LEVEL = 2;

// Never emptied: the binding caches tiles by an actor's memory address, so a new
// actor that took a collected one's place would route on the old one's streets.
const opened = new Map();

const open = async (valhalla, build) => {
  const files = await readdir(join(build, String(LOCAL_LEVEL)), {
    recursive: true,
  });
  // A tile's path spells its number: 000/864/819.gph.
  const tiles = new Set(
    files
      .filter((file) => file.endsWith(".gph"))
      .map((file) => Number(file.replace(/\D/g, ""))),
  );
  return {
    actor: new valhalla.Actor(valhallaConfig(build)),
    isNear: ({ lat, lng }) =>
      tiles.has(valhalla.getTileIdFromLonLat(LOCAL_LEVEL, [lng, lat]).tileid()),
  };
};

export const openCityStreets = (valhalla, build) => {
  if (!opened.has(build)) opened.set(build, open(valhalla, build));
  return opened.get(build);
};
