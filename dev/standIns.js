import Fastify from "fastify";
import { fixedModel } from "./assistant/fixedModel.js";
import { serveMailbox } from "./mailbox/mailboxPage.js";
import { startMailbox } from "./mailbox/startMailbox.js";
import { createDemoProvider } from "./places/demoProvider.js";
import { serveReceiptMaker } from "./receipts/receiptMaker.js";
import { serveIcon } from "./serveIcon.js";
import { localTiles, serveTiles } from "./tiles/serveTiles.js";

// The demo provider charges nothing.
const NO_BUDGET = {
  PLACES_DAILY_CALLS: "1000000",
  PLACES_DAILY_PHOTOS: "1000000",
};

/**
 * Starts what stands in for the outside world, with its pages on one small site at `address`.
 * Hand `settings` and `services` to the server, then `attach(server)` for the receipt maker.
 * `publicHost` is how a browser or phone reaches `host`.
 */
export const startStandIns = async ({
  dataDir,
  host = "127.0.0.1",
  publicHost = host,
  port = 0,
}) => {
  const mailbox = await startMailbox();
  const site = Fastify({ forceCloseConnections: true });
  serveIcon(site);
  serveTiles(site, dataDir);
  serveMailbox(site, mailbox);
  let serverContext;
  serveReceiptMaker(site, () => serverContext);
  await site.listen({ host, port });
  const address = `http://${publicHost}:${site.server.address().port}`;

  return {
    address,
    mailbox,
    settings: { ...mailbox.settings, ...NO_BUDGET, DATA_DIR: dataDir },
    services: {
      places: createDemoProvider(),
      mapTiles: localTiles(address),
      model: fixedModel,
    },
    attach: (server) => (serverContext = server.context),
    close: () => Promise.all([site.close(), mailbox.close()]),
  };
};
