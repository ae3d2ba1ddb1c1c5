import { once } from "node:events";
import { startTestServer } from "../../../test/support/server.js";

const [options] = await once(process, "message");
const server = await startTestServer(options);
process.once("SIGTERM", server.close);
process.send(await server.listen());
