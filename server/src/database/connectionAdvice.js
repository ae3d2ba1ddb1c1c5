import pg from "pg";
import { SetupError } from "../errors.js";

export const asAdmin = (command) => `sudo -u postgres ${command}`;

/** Turns a failed connection into one short message with a line to paste. */
export const explainConnectionFailure = (error, connectionString) => {
  const { host, port, user, database } = new pg.Client({ connectionString });
  const advice = (problem, line) =>
    new SetupError(`${problem}\n  ${line}`, { cause: error });

  if (error.code === "3D000") {
    return advice(
      `PostgreSQL has no database "${database}". Create it:`,
      asAdmin(`createdb --owner ${user} ${database}`),
    );
  }
  if (error.code === "28000" && /does not exist/.test(error.message)) {
    return advice(
      `PostgreSQL has no role "${user}". Create it:`,
      asAdmin(`createuser --createdb ${user}`),
    );
  }
  // Where it asks for passwords, PostgreSQL doesn't tell a missing role from a wrong password.
  if (error.code?.startsWith("28") || /password/i.test(error.message)) {
    return advice(
      `PostgreSQL refused the role "${user}" or its password. Check both in DATABASE_URL, or create the role:`,
      asAdmin(`createuser --createdb --pwprompt ${user}`),
    );
  }
  return advice(
    `PostgreSQL doesn't answer at ${host}:${port} (${error.code ?? error.message}). Set DATABASE_URL, or start it:`,
    "sudo service postgresql start",
  );
};
