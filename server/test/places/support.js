import { setTimeout as sleep } from "node:timers/promises";
import {
  providerPlace,
  startPlacesApi,
} from "../../../test/support/placesApi.js";
import { startTestServer } from "../../../test/support/server.js";
import { CENTRE, metersNorth } from "../../../test/support/venues.js";

/** So many places, 25 m apart along one street. */
export const streetOf = (count) =>
  Array.from({ length: count }, (_, index) =>
    providerPlace(`n${index}`, `Number ${index}`, metersNorth(index * 25), {
      rating: 4,
    }),
  );

/** The server and its real adapter, on a provider with these places, until the test ends. */
export const startWithProvider = async (t, places, settings) => {
  const api = await startPlacesApi(places);
  const logs = [];
  const servers = [];
  const startProcess = async () => {
    const started = await startTestServer({
      settings: {
        ...api.settings,
        ...settings,
        LOG_LEVEL: "debug",
        ...(servers[0] && { DATABASE_URL: servers[0].settings.DATABASE_URL }),
      },
      services: { logDestination: { write: (line) => logs.push(line) } },
    });
    servers.push(started);
    return started;
  };
  t.after(async () => {
    for (const started of servers.toReversed()) await started.close();
    await api.close();
  });
  return { api, logs, startProcess, server: await startProcess() };
};

export const discover = (server, { from: remoteAddress, ...query } = {}) =>
  server.guest.call("GET", "/venues", {
    query: { ...CENTRE, limit: 100, ...query },
    remoteAddress,
  });

/** Opens Discover with the jobs running, and lets them finish. */
export const look = async (server, query) => {
  let answer;
  const asking = discover(server, query).then((given) => (answer = given));
  while (!answer)
    await Promise.all([server.drainJobs(), Promise.race([asking, sleep(30)])]);
  await server.drainJobs();
  return answer;
};

/** The venues that Discover shows once a look has had its effect. */
export const settled = async (server, query) => {
  await look(server, query);
  return (await discover(server, query)).body.venues;
};
