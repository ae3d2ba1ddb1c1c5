import { stat } from "node:fs/promises";
import { listExtracts } from "@morselway/server/streets/dataFolder";
import { drawTile } from "./drawTile.js";
import { PALETTES } from "./palettes.js";
import { readMap } from "./readMap.js";

const MAX_ZOOM = 22;

const upTo = (maximum) => ({ type: "integer", minimum: 0, maximum });

const params = {
  type: "object",
  properties: {
    scheme: { enum: Object.keys(PALETTES) },
    z: upTo(MAX_ZOOM),
    x: upTo(2 ** MAX_ZOOM),
    y: upTo(2 ** MAX_ZOOM),
  },
};

/** The `mapTiles` service, for tiles served at `address`. */
export const localTiles = (address) => ({
  light: `${address}/tiles/light/{z}/{x}/{y}.png`,
  dark: `${address}/tiles/dark/{z}/{x}/{y}.png`,
  credits: [
    { text: "© OpenStreetMap", url: "https://www.openstreetmap.org/copyright" },
  ],
});

/** Draws every extract imported into `dataDir`, also one imported while this runs. */
export const serveTiles = (site, dataDir) => {
  const loaded = new Map();
  const mapOf = async (file) => {
    const { ctimeMs } = await stat(file);
    if (loaded.get(file)?.ctimeMs !== ctimeMs)
      loaded.set(file, { ctimeMs, map: readMap(file) });
    return loaded.get(file).map;
  };

  site.get(
    "/tiles/:scheme/:z/:x/:y.png",
    { schema: { params } },
    async (request, reply) => {
      const { scheme, ...tile } = request.params;
      const maps = await Promise.all((await listExtracts(dataDir)).map(mapOf));
      const png = await drawTile(maps, tile, PALETTES[scheme]);
      return reply
        .type("image/png")
        .header("cache-control", "max-age=60")
        .send(png);
    },
  );
};
