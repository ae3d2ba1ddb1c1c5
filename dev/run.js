import { parseArgs } from "node:util";
import { SetupError } from "@morselway/server/errors";
import { runProgram, stopOnSignal } from "@morselway/server/program";
import { readAdminSettings } from "@morselway/server/settings";
import { startStandIns } from "./standIns.js";
import { chooseAddresses } from "./start/addresses.js";
import { holdDevDatabase } from "./start/devDatabase.js";
import { createDevServer } from "./start/devServer.js";
import { startExpo } from "./start/expo.js";
import { seedOnce } from "./start/seedOnce.js";
import { welcome } from "./start/welcome.js";

const USAGE = `Usage: npm run dev -- [--phone] [--server-only]
  --phone        Open everything to the local network
  --server-only  Leave Expo out`;

const readOptions = () => {
  try {
    return parseArgs({
      options: {
        phone: { type: "boolean" },
        "server-only": { type: "boolean" },
      },
    }).values;
  } catch ({ message }) {
    throw new SetupError(`${message}\n${USAGE}`);
  }
};

await runProgram(async (given) => {
  const { phone, "server-only": serverOnly } = readOptions();
  const database = await holdDevDatabase(given);
  if (!database) {
    console.log(
      "Morselway is already running on this database. Use that one, or stop it with Ctrl-C first.",
    );
    return;
  }

  const { host, publicHost, ports } = await chooseAddresses(given, { phone });
  const [serverUrl, appUrl] = [ports.server, ports.app].map(
    (port) => `http://${publicHost}:${port}`,
  );
  const environment = {
    ...given,
    DATABASE_URL: database.address,
    HOST: host,
    PORT: String(ports.server),
    PUBLIC_URL: serverUrl,
  };
  const dataDir = readAdminSettings(environment).DATA_DIR;
  const standIns = await startStandIns({
    dataDir,
    host,
    publicHost,
    port: ports.tools,
  });
  const server = await createDevServer({ environment, standIns, appUrl });
  await seedOnce(server.context, console.log);
  await server.startJobs();
  await server.listen();

  const expo = serverOnly
    ? null
    : startExpo({ phone, publicHost, port: ports.app, serverUrl });
  stopOnSignal(async () => {
    await Promise.all([expo?.close(), server.close()]);
    await Promise.all([standIns.close(), database.release()]);
  });
  await expo?.ready;
  console.log(
    await welcome({
      appUrl: expo && appUrl,
      serverUrl,
      toolsUrl: standIns.address,
      adminPrefix: given.DATABASE_URL
        ? ""
        : `DATABASE_URL='${database.address}' `,
      phone,
    }),
  );
  await expo?.finished;
});
