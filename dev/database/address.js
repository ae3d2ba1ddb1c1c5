import { existsSync } from "node:fs";
import { userInfo } from "node:os";

const SOCKET_FOLDERS = ["/var/run/postgresql", "/tmp"];

// `pg` would go by TCP and $USER, where a bare `psql` takes the socket and the login name.
const localServer = ({ PGHOST, PGPORT = "5432", PGUSER }) => {
  const socket = SOCKET_FOLDERS.find((folder) =>
    existsSync(`${folder}/.s.PGSQL.${PGPORT}`),
  );
  const options = {
    host: PGHOST ?? socket ?? "localhost",
    port: PGPORT,
    user: PGUSER ?? userInfo().username,
  };
  return `postgresql:///?${new URLSearchParams(options)}`;
};

/** The address of the database `name`, on DATABASE_URL's server or else the local one. */
export const databaseAddress = (name, environment = process.env) => {
  const address = new URL(environment.DATABASE_URL || localServer(environment));
  address.pathname = `/${name}`;
  return address.href;
};
