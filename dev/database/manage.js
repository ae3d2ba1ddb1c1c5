import {
  asAdmin,
  explainConnectionFailure,
} from "@morselway/server/database/connectionAdvice";
import { SetupError } from "@morselway/server/errors";
import pg from "pg";
import { databaseAddress } from "./address.js";

const NOT_PERMITTED = "42501";

const onServer = async (sql, values) => {
  const connectionString = databaseAddress("postgres");
  const client = new pg.Client({ connectionString });
  await client.connect().catch((error) => {
    throw explainConnectionFailure(error, connectionString);
  });
  try {
    return await client.query(sql, values);
  } catch (error) {
    if (error.code !== NOT_PERMITTED) throw error;
    const sql = `alter role ${pg.escapeIdentifier(client.user)} createdb`;
    throw new SetupError(
      `The role "${client.user}" may not create databases. Allow it:\n  ${asAdmin(`psql -c '${sql}'`)}`,
    );
  } finally {
    await client.end();
  }
};

export const createDatabase = async (name, template = "template0") => {
  await onServer(
    `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(template)} encoding 'UTF8'`,
  );
  return databaseAddress(name);
};

export const dropDatabase = (name) =>
  onServer(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
