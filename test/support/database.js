import { randomBytes } from "node:crypto";
import dotenv from "dotenv";
import { createDatabase, dropDatabase } from "../../dev/database/manage.js";

// Only the server's address is taken from .env: tests must reach no service named there.
const { parsed } = dotenv.config({
  path: new URL("../../.env", import.meta.url),
  processEnv: {},
  quiet: true,
});
if (parsed?.DATABASE_URL) process.env.DATABASE_URL ??= parsed.DATABASE_URL;

/** A database of the test's own: empty, or a copy of `template`. */
export const createTestDatabase = async (template) => {
  const name = `morselway_test_${randomBytes(6).toString("hex")}`;
  return {
    name,
    address: await createDatabase(name, template),
    drop: () => dropDatabase(name),
  };
};
