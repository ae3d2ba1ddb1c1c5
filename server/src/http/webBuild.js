import { existsSync } from "node:fs";
import { fileURLToPath } from "node:url";
import serveFiles from "@fastify/static";
import { API_BASE } from "@morselway/rules/links";
import { Refusal } from "../errors.js";

const BUILT_BY_NPM = fileURLToPath(
  new URL("../../../app/dist/web", import.meta.url),
);
const HASHED_NAME = /[0-9a-f]{32}/;

const wantsScreen = ({ method, url, headers }) =>
  method === "GET" &&
  !url.startsWith(API_BASE) &&
  headers.accept?.includes("text/html");

/** Serves the browser app, if it is built, and lets it answer the addresses of its screens. */
export const serveWebBuild = async (http, root = BUILT_BY_NPM) => {
  const built = root !== null && existsSync(root);
  if (built) {
    await http.register(serveFiles, {
      root,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (reply, path) =>
        reply.header(
          "cache-control",
          HASHED_NAME.test(path) ? "max-age=31536000, immutable" : "no-cache",
        ),
    });
  }
  http.setNotFoundHandler(async (request, reply) => {
    if (built && wantsScreen(request)) return reply.sendFile("index.html");
    throw new Refusal(404, "not_found", "There is nothing at this address.");
  });
};
