import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { importCity } from "@morselway/server/cities/importCity";
import { markWanted } from "@morselway/server/places/areas";
import { searchNextAreas } from "@morselway/server/places/searchAreas";
import { createDemoProvider } from "../places/demoProvider.js";
import { TOWN } from "../town/town.js";
import { townExtract } from "../town/townExtract.js";
import { seedAccounts } from "./accounts.js";
import { seedPerks } from "./perks.js";
import { seedReviews } from "./reviews.js";
import { seedRoutes } from "./routes.js";

const WHOLE_TOWN = { ...TOWN.centre, radiusMeters: 12_000 };

/** The town's venues, districts and streets, by the same importer as a real city. */
export const importTown = async (context) => {
  const folder = await mkdtemp(join(tmpdir(), "morselway-town-"));
  const file = join(folder, "town.osm");
  try {
    await writeFile(file, townExtract());
    await importCity(
      context,
      { file, name: TOWN.name, country: TOWN.country },
      () => {},
    );
  } finally {
    await rm(folder, { recursive: true });
  }
};

const rateTown = async (context) => {
  await markWanted(context, WHOLE_TOWN);
  while (await searchNextAreas(context, { circle: WHOLE_TOWN, share: 0 }));
};

export const seedTown = async (context) => {
  await importTown(context);
  await rateTown({ ...context, places: createDemoProvider() });
  // One transaction, so that a database with any account has been seeded in full.
  await context.db.transaction(async (db) => {
    for (const seed of [seedAccounts, seedPerks, seedReviews, seedRoutes])
      await seed({ ...context, db });
  });
};
