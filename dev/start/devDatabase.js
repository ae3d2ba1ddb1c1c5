import { explainConnectionFailure } from "@morselway/server/database/connectionAdvice";
import { readAdminSettings } from "@morselway/server/settings";
import pg from "pg";
import { databaseAddress } from "../database/address.js";
import { createDatabase } from "../database/manage.js";

const NO_SUCH_DATABASE = "3D000";
const MADE_MEANWHILE = ["42P04", "23505"];

const connectTo = async (connectionString) => {
  const client = new pg.Client({ connectionString });
  client.on("error", ({ message }) => console.warn(`PostgreSQL: ${message}`));
  try {
    await client.connect();
    return client;
  } catch (error) {
    if (error.code !== NO_SUCH_DATABASE)
      throw explainConnectionFailure(error, connectionString);
  }
  await createDatabase(client.database).catch((error) => {
    if (!MADE_MEANWHILE.includes(error.code)) throw error;
  });
  return connectTo(connectionString);
};

/**
 * Creates the dev database if it is missing, and holds it until `release()` or the process ends.
 * Gives null when another `npm run dev` holds it: two would take each other's mail and jobs.
 */
export const holdDevDatabase = async ({ DATABASE_URL }) => {
  const { DATABASE_URL: address } = readAdminSettings({
    DATABASE_URL: DATABASE_URL || databaseAddress("morselway_dev"),
  });
  const client = await connectTo(address);
  const { rows } = await client.query(
    "select pg_try_advisory_lock(hashtext('morselway dev')) as held",
  );
  if (rows[0].held) return { address, release: () => client.end() };
  await client.end();
  return null;
};
