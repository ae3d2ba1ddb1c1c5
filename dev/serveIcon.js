import { readFile } from "node:fs/promises";

const ICON = new URL("../app/src/assets/favicon.png", import.meta.url);

/** Browsers ask every site for an icon, which in production comes with the web build. */
export const serveIcon = (site) =>
  site.get("/favicon.ico", async (request, reply) =>
    reply.type("image/png").send(await readFile(ICON)),
  );
