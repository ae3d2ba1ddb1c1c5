import { fileURLToPath } from "node:url";
import { runMigrations } from "graphile-worker";
import { runner } from "node-pg-migrate";
import { jobLogger } from "../jobs/jobLogger.js";

const MIGRATIONS = fileURLToPath(new URL("../../migrations", import.meta.url));

/** One lock covers our tables and the job queue's, so processes may start together. */
export const migrate = async (db, log) => {
  const client = await db.pool.connect();
  const quietly = (message) => log.debug(message);
  try {
    await client.query(
      "select pg_advisory_lock(hashtext('morselway migrations'))",
    );
    await runMigrations({ pgPool: db.pool, logger: jobLogger(log) });
    await runner({
      dbClient: client,
      dir: MIGRATIONS,
      direction: "up",
      migrationsTable: "migrations",
      singleTransaction: true,
      noLock: true,
      logger: { info: quietly, warn: quietly, error: quietly },
    });
  } finally {
    // Ending the connection releases the lock.
    client.release(true);
  }
};
