import pg from "pg";
import { SetupError } from "../errors.js";

export const asAdmin = (sql) => `sudo -u postgres psql -c "${sql}"`;

/** Turns a failed connection into one short message with a line to paste. */
export const explainConnectionFailure = (error, connectionString) => {
  const { host, port, user, database } = new pg.Client({ connectionString });
  const advice = (problem, line) =>
    new SetupError(`${problem}\n  ${line}`, { cause: error });

  if (error.code === "3D000") {
    return advice(
      `PostgreSQL has no database "${database}". Create it:`,
      asAdmin(`create database ${database} owner ${user}`),
    );
  }
  if (error.code === "28000" && /does not exist/.test(error.message)) {
    return advice(
      `PostgreSQL has no role "${user}". Create it:`,
      asAdmin(`create role ${user} login createdb`),
    );
  }
  if (error.code?.startsWith("28") || /password/i.test(error.message)) {
    return advice(
      `PostgreSQL refused the role "${user}" or its password. Give the right ones:`,
      `export DATABASE_URL=postgresql://${user}:PASSWORD@localhost:${port}/morselway`,
    );
  }
  return advice(
    `PostgreSQL doesn't answer at ${host}:${port} (${error.code ?? error.message}). Set DATABASE_URL, or start it:`,
    "sudo service postgresql start",
  );
};
