import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { exportApp } from "../../../app/scripts/exportApp.mjs";
import { seedTown } from "../../../dev/seed/seedTown.js";
import { createTestDatabase } from "../../support/database.js";
import { startTestServer } from "../../support/server.js";
import { WEB_BUILD_FOLDER } from "./townServer.js";

/** Once for all journeys: the production web build, and a seeded database for each to copy. */
export default async () => {
  if (!process.env.REUSE_WEB_BUILD) exportApp("web", WEB_BUILD_FOLDER);

  const database = await createTestDatabase();
  const dataDir = await mkdtemp(join(tmpdir(), "morselway-"));
  const cleanUp = () =>
    Promise.all([database.drop(), rm(dataDir, { recursive: true })]);
  try {
    const server = await startTestServer({
      settings: { DATABASE_URL: database.address, DATA_DIR: dataDir },
    });
    await seedTown(server.context).finally(server.close);
  } catch (error) {
    await cleanUp();
    throw error;
  }

  process.env.TOWN_DATABASE = database.name;
  process.env.TOWN_DATA_DIR = dataDir;
  return cleanUp;
};
