import { fileURLToPath } from "node:url";
import { startStandIns } from "../../../dev/standIns.js";
import { TOWN } from "../../../dev/town/town.js";
import { freePort } from "../../support/freePort.js";
import { startTestServer } from "../../support/server.js";

export const WEB_BUILD_FOLDER = ".cache/web";

/** Browser options for someone at the town's centre who allows location. */
export const IN_TOWN = {
  permissions: ["geolocation"],
  geolocation: { latitude: TOWN.centre.lat, longitude: TOWN.centre.lng },
};

export const storedOnboarding = (server, isOnboarded) => ({
  cookies: [],
  origins: [
    {
      origin: server.url,
      localStorage: [
        { name: "morselway/1/place/isOnboarded", value: String(isOnboarded) },
      ],
    },
  ],
});

/** The real server, listening and running jobs, on its own copy of the seeded town. */
export const startTownServer = async ({ settings, services, without = [] }) => {
  const standIns = await startStandIns({ dataDir: process.env.TOWN_DATA_DIR });
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const handedIn = Object.entries(standIns.services).filter(
    ([name]) => !without.includes(name),
  );

  const server = await startTestServer({
    template: process.env.TOWN_DATABASE,
    settings: {
      ...standIns.settings,
      PORT: String(port),
      PUBLIC_URL: url,
      ...settings,
    },
    services: { ...Object.fromEntries(handedIn), ...services },
    webBuild: fileURLToPath(
      new URL(`../../../app/${WEB_BUILD_FOLDER}`, import.meta.url),
    ),
  });
  standIns.attach(server);
  await server.listen();
  await server.startJobs();

  return {
    ...server,
    url,
    standIns,
    venueId: async (name) =>
      (await server.db.row("select id from venues where name = $1", [name])).id,
    close: async () => {
      server.http.server.closeAllConnections();
      await server.close();
      await standIns.close();
    },
  };
};
