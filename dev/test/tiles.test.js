import assert from "node:assert/strict";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, test } from "node:test";
import { keepExtract } from "@morselway/server/streets/dataFolder";
import Fastify from "fastify";
import sharp from "sharp";
import { project } from "../tiles/geometry.js";
import { PALETTES } from "../tiles/palettes.js";
import { serveTiles } from "../tiles/serveTiles.js";
import { positionOf } from "../town/ground.js";
import { townExtract } from "../town/townExtract.js";

const ZOOM = 22;
const SPOTS = {
  water: [0, -9],
  park: [-1.5, 13],
  road: [-1, 4],
  land: [0.5, 0.5],
};

const dataDir = await mkdtemp(join(tmpdir(), "morselway-"));
after(() => rm(dataDir, { recursive: true }));
const site = Fastify();
serveTiles(site, dataDir);

const colourAt = async (scheme, spot) => {
  const { lat, lng } = positionOf(spot);
  const [x, y] = project(lat, lng).map((share) =>
    Math.round(share * 2 ** ZOOM),
  );
  const { rawPayload } = await site.inject(
    `/tiles/${scheme}/${ZOOM}/${x}/${y}.png`,
  );
  const pixels = await sharp(rawPayload).raw().toBuffer();
  return `#${pixels.toString("hex", 0, 3).toUpperCase()}`;
};

test("draws an extract that is imported while it runs, light and dark", async () => {
  assert.equal(await colourAt("light", SPOTS.water), PALETTES.light.land);

  const file = join(dataDir, "town.osm");
  await writeFile(file, townExtract());
  await keepExtract(dataDir, file);
  for (const [scheme, palette] of Object.entries(PALETTES)) {
    for (const [ground, spot] of Object.entries(SPOTS)) {
      assert.equal(await colourAt(scheme, spot), palette[ground], ground);
    }
  }
});

test("refuses a tile that can't exist", async () => {
  for (const tile of ["sepia/1/0/0", "light/99/0/0", "dark/3/x/0"]) {
    assert.equal((await site.inject(`/tiles/${tile}.png`)).statusCode, 400);
  }
});
