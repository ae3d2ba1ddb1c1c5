import { addDays, wallClock } from "@morselway/rules/venues/clock";
import sharp from "sharp";
import { startTestServer } from "./server.js";
import { addVenue } from "./venues.js";

export const blankPhoto = (width = 8) =>
  sharp({
    create: { width, height: 8, channels: 3, background: "white" },
  }).jpeg();

export const multipart = ({ receipt, ...fields }) => {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  if (receipt) form.append("receipt", new Blob([receipt]), "receipt.jpg");
  return form;
};

/** Writes a review straight into the database, verified unless told otherwise. */
export const addReview = async (
  server,
  venue,
  { author, stars = [5, 4, 3], text = "", tags = [], status = "verified" } = {},
) => {
  const { user } = author ?? (await server.signIn());
  const now = server.context.now();
  return server.db.row(
    `insert into reviews (venue_id, user_id, food, service, value, text, tags, status, submitted_on, created_at)
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10) returning *`,
    [
      venue.id,
      user.id,
      ...stars,
      text,
      tags,
      status,
      wallClock(venue, now).date,
      now,
    ],
  );
};

/**
 * A test server whose reader is told what each photo says, so that tests of everything after
 * the reading take milliseconds. A photo's width says which text it carries.
 */
export const startReviewServer = async (options) => {
  const texts = [];
  const receiptReader = {
    read: async (jpeg) => ({
      lines: texts[(await sharp(jpeg).metadata()).width - 1],
    }),
  };
  const server = await startTestServer({
    ...options,
    services: { receiptReader },
  });
  let bills = 0;
  let venues = 0;

  /** The lines of a new bill from the venue's till. */
  const billFrom = (venue, { daysOld = 1, date } = {}) => {
    bills += 1;
    const today = wallClock(venue, server.clock.now()).date;
    return [
      venue.name,
      ...(venue.address ? [venue.address] : []),
      `${date ?? addDays(today, -daysOld)} ${10 + (bills % 13)}:${10 + (bills % 47)}`,
      `Receipt no. ${4000 + bills * 37}`,
      `Soup ${bills + 4}.50`,
      `Total ${bills + 4}.50`,
    ];
  };
  const photoOf = (lines) => blankPhoto(texts.push(lines)).toBuffer();

  const send = async (
    diner,
    venue,
    { bill = billFrom(venue), ...fields } = {},
  ) =>
    diner.post(
      "/reviews",
      multipart({
        venueId: venue.id,
        food: 5,
        service: 4,
        value: 3,
        receipt: await photoOf(bill),
        ...fields,
      }),
    );

  /** The review once its receipt has been judged, with its `receiptId` and `holds`. */
  const outcomeOf = async (diner, { id }) => {
    await server.drainJobs();
    const receipt = await server.db.row(
      "select id as receipt_id, holds from receipts where review_id = $1",
      [id],
    );
    return { ...(await diner.get(`/reviews/${id}`)).body, ...receipt };
  };

  return {
    ...server,
    receiptReader,
    // Each in a town of its own, or they would be taken for branches of one chain.
    addVenue: (facts) => addVenue(server, { lng: 7 + (venues += 1), ...facts }),
    billFrom,
    photoOf,
    send,
    outcomeOf,
    review: async (venue, { author, ...fields } = {}) => {
      const diner = author ?? (await server.signIn());
      return outcomeOf(diner, (await send(diner, venue, fields)).body);
    },
    decide: async ({ receiptId }, decision) =>
      (await server.signIn({ role: "editor" })).post(
        `/editor/receipts/${receiptId}/decision`,
        decision,
      ),
    ratingOf: ({ id }) =>
      server.db.row(
        "select app_rating, verified_count from venues where id = $1",
        [id],
      ),
  };
};
