import { fold } from "@morselway/rules/fold";
import { typedText } from "@morselway/rules/input";
import { wallClock } from "@morselway/rules/venues/clock";
import { venueId } from "@morselway/rules/venues/schemas";
import { readVenue } from "@morselway/server/venues/read";
import * as z from "zod";
import { drawReceipt } from "./drawReceipt.js";
import { receiptMakerPage } from "./receiptMakerPage.js";

const SHOWN_VENUES = 10;

const wishes = z.object({
  name: typedText("The name", { max: 200 }).catch(""),
  venue: venueId.catch(""),
  date: z.iso.date().catch(""),
});

const findVenues = ({ db }, name) =>
  db.rows(
    `select id, name, address from venues where listed and strpos(search_text, $1) > 0
     order by strpos(search_text, $1), name limit $2`,
    [fold(name), SHOWN_VENUES],
  );

/** Adds /receipts to a Fastify site. `currentContext()` gives the server's context, once it runs. */
export const serveReceiptMaker = (site, currentContext) => {
  site.get("/receipts", async ({ query }, reply) => {
    const { name, date } = wishes.parse(query);
    const venues = await findVenues(currentContext(), name);
    return reply
      .type("text/html; charset=utf-8")
      .send(String(receiptMakerPage({ name, date, venues })));
  });

  site.get("/receipts/receipt.jpg", async ({ query }, reply) => {
    const context = currentContext();
    const wish = wishes.parse(query);
    const venue = await readVenue(context, wish.venue);
    const date = wish.date || wallClock(venue, context.now()).date;
    return reply
      .type("image/jpeg")
      .header("cache-control", "no-store")
      .header(
        "content-disposition",
        `attachment; filename="receipt-${date}.jpg"`,
      )
      .send(await drawReceipt({ venue, date }));
  });
};
