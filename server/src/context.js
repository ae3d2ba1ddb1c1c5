import { connect } from "./database/connect.js";
import { migrate } from "./database/migrate.js";
import { createLog } from "./log.js";

/** What every endpoint, job and command works with: `{db, settings, log, now, ...services}`. */
export const openContext = async ({ settings, services = {} }) => {
  const log = createLog(settings.LOG_LEVEL, services.logDestination);
  const db = await connect(settings.DATABASE_URL, log);
  const close = async () => {
    await Promise.all(
      Object.values(services).map((service) => service?.close?.()),
    );
    await db.close();
  };

  try {
    await migrate(db, log);
  } catch (error) {
    await close();
    throw error;
  }
  return { now: () => new Date(), ...services, db, settings, log, close };
};
