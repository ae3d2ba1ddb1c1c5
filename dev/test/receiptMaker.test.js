import assert from "node:assert/strict";
import { after, test } from "node:test";
import { judgeReceipt } from "@morselway/server/receipts/judge";
import Fastify from "fastify";
import { startTestServer } from "../../test/support/server.js";
import { addVenue } from "../../test/support/venues.js";
import { serveReceiptMaker } from "../receipts/receiptMaker.js";

const server = await startTestServer({ now: new Date("2027-04-09T23:30Z") });
const site = Fastify();
serveReceiptMaker(site, () => server.context);
after(() => server.close());

const venue = await addVenue(server, {
  name: "Lina's <Deli>",
  address: "Pontstraße 12, Aachen",
});

test("the page finds a venue by a part of its name, and shows the name as text", async () => {
  const found = await site.inject("/receipts?name=linas&date=nonsense");
  assert.match(found.body, /Lina&#39;s &lt;Deli&gt;/);

  const missed = await site.inject("/receipts?name=mira%00");
  assert.match(missed.body, /No venue has that name/);
});

test("a receipt bears the date asked for, or else the venue's today", async () => {
  const judge = async (date) => {
    const { rawPayload } = await site.inject({
      url: "/receipts/receipt.jpg",
      query: { venue: venue.id, date },
    });
    const reading = await server.context.receiptReader.read(rawPayload);
    const { receiptDate, holds } = judgeReceipt({
      reading,
      venue,
      submittedOn: "2027-04-10",
    });
    return [receiptDate, ...holds];
  };
  assert.deepEqual(await judge(""), ["2027-04-10"]);
  assert.deepEqual(await judge("2027-03-01"), ["2027-03-01", "too_old"]);
});
