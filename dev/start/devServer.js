import { API_BASE } from "@morselway/rules/links";
import { createServer } from "@morselway/server/createServer";
import { openServices } from "@morselway/server/services";
import { readSettings } from "@morselway/server/settings";
import { serveTestCard } from "../perks/testCardPage.js";
import { serveIcon } from "../serveIcon.js";

const DEV_DEFAULTS = {
  JWT_SECRET: "signs-sessions-in-development-only",
  LOG_LEVEL: "warn",
};

/** The real server. A stand-in fills each service that the settings leave out. */
export const createDevServer = async ({ environment, standIns, appUrl }) => {
  const settings = readSettings({
    ...environment,
    ...standIns.settings,
    JWT_SECRET: environment.JWT_SECRET || DEV_DEFAULTS.JWT_SECRET,
    LOG_LEVEL: environment.LOG_LEVEL || DEV_DEFAULTS.LOG_LEVEL,
  });
  const services = openServices(settings);
  for (const [name, standIn] of Object.entries(standIns.services))
    services[name] ??= standIn;
  const server = await createServer({ settings, services, webBuild: null });
  standIns.attach(server);
  serveTestCard(server);
  serveIcon(server.http);

  // Links from mail and shared pages lead to the web build, whose part Expo plays here.
  server.http.addHook("onRequest", async ({ is404, method, url }, reply) => {
    if (is404 && method === "GET" && !url.startsWith(API_BASE))
      return reply.redirect(appUrl + url);
  });
  return server;
};
