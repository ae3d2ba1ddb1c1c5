import { createServer } from "./src/createServer.js";
import { runProgram, stopOnSignal } from "./src/program.js";
import { openServices } from "./src/services.js";
import { readSettings } from "./src/settings.js";

await runProgram(async (environment) => {
  const settings = readSettings(environment);
  const server = await createServer({
    settings,
    services: openServices(settings),
  });
  stopOnSignal(server.close);
  await server.startJobs();
  await server.listen();
});
