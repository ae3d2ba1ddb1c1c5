import { addDays, DAY_MS, wallClock } from "@morselway/rules/venues/clock";
import { fileReport } from "@morselway/server/reports/fileReport";
import { confirmDinerTags } from "@morselway/server/reviews/dinerTags";
import { submitReview } from "@morselway/server/reviews/submit";
import { verifyReceipt } from "@morselway/server/reviews/verification/verifyReceipt";
import { readVenue } from "@morselway/server/venues/read";
import { drawReceipt } from "../receipts/drawReceipt.js";
import { createRandom } from "../town/random.js";
import { seedAccount } from "./accounts.js";
import { REMARKS, REVIEWERS } from "./reviewTexts.js";

// The Salt Loft is one review short of a rating, so that a newcomer's review makes it appear.
const FEATURED = {
  "Casa Verde": { count: 18, standard: 4.7, tags: ["cosy", "child_friendly"] },
  "Lantern Coffee": { count: 1, standard: 4.5 },
  "The Salt Loft": { count: 2, standard: 4.4 },
  "Bao House": { count: 9, standard: 4.3, tags: ["good_for_groups"] },
  "Forno Blu": { count: 6, standard: 4.1, tags: ["pet_friendly"] },
};

const inventReviews = (random, venue, reviewers, now) => {
  const {
    count,
    standard,
    tags = [],
  } = FEATURED[venue.name] ?? {
    count: random.pick([0, 0, 0, 1, 2, 3, 4, 5, 8, 12]),
    standard: random.between(3.2, 4.7),
  };
  const stars = () =>
    Math.min(5, Math.round(standard + random.between(-0.9, 0.9)));

  return random
    .shuffle(reviewers)
    .slice(0, count)
    .map((reviewer, index) => {
      const food = stars();
      return {
        venue_id: venue.id,
        user_id: reviewer.id,
        food,
        service: stars(),
        value: stars(),
        text: REMARKS[food][(venue.key + index) % REMARKS[food].length],
        tags: index % 3 === 0 ? tags : [],
        created_at: new Date(now - random.between(1, 240) * DAY_MS),
      };
    });
};

const addVerified = (db, rows) =>
  db.rows(
    `insert into reviews (venue_id, user_id, food, service, value, text, tags, status, submitted_on, created_at)
     select venue_id, user_id, food, service, value, text, tags, 'verified', created_at::date, created_at
     from jsonb_populate_recordset(null::reviews, $1) as review order by review.created_at returning id`,
    [JSON.stringify(rows)],
  );

/** Sends a receipt that will be held. The reader is told its text, which saves seconds. */
const addHeldReceipt = async (
  context,
  author,
  venue,
  { name = venue.name, daysOld },
) => {
  const date = addDays(wallClock(venue, context.now()).date, -daysOld);
  const bill = {
    date,
    time: "19:42",
    number: 20_000 + daysOld,
    items: [{ name: "Set menu", price: 24.5 }],
  };
  const lines = [
    name,
    venue.address,
    `Receipt ${bill.number}  ${date} 19:42`,
    "Set menu  24.50",
    "TOTAL  24.50",
  ];
  const review = await submitReview(context, author, {
    venueId: venue.id,
    food: 4,
    service: 5,
    value: 4,
    text: REMARKS[4][daysOld % 3],
    tags: [],
    receipt: await drawReceipt({
      ...bill,
      venue: { ...venue, name, phone: null },
    }),
  });
  const receiptReader = {
    read: async () => ({ lines: lines.filter(Boolean) }),
  };
  await verifyReceipt(
    { ...context, receiptReader },
    await context.db.row(
      "select id as receipt_id from receipts where review_id = $1",
      [review.id],
    ),
  );
};

const seedDesk = async (context, venueNamed, reporter) => {
  const author = await seedAccount(context, {
    email: "finn@morselway.test",
    displayName: "Finn Gallagher",
  });
  await addHeldReceipt(context, author, await venueNamed("Bao House"), {
    daysOld: 41,
  });
  await addHeldReceipt(context, author, await venueNamed("Forno Blu"), {
    name: "Quayside Ovens Ltd",
    daysOld: 3,
  });

  const [{ id }] = await addVerified(context.db, [
    {
      venue_id: (await venueNamed("Gelato Nove")).id,
      user_id: author.id,
      food: 1,
      service: 1,
      value: 1,
      text: "Skip this and come to my van on the pier. Half price if you mention this review!",
      tags: [],
      created_at: context.now(),
    },
  ]);
  await fileReport(context, reporter, {
    reviewId: id,
    reason: "spam",
    note: "This is an advert for a rival.",
  });
};

export const seedReviews = async (context) => {
  const reviewers = [];
  for (const [index, displayName] of REVIEWERS.entries()) {
    reviewers.push(
      await seedAccount(context, {
        email: `reviewer${index + 1}@morselway.test`,
        displayName,
      }),
    );
  }
  const venues = await context.db.rows(
    "select id, key, name from venues where listed order by id",
  );
  const random = createRandom(5);
  await addVerified(
    context.db,
    venues.flatMap((venue) =>
      inventReviews(random, venue, reviewers, context.now()),
    ),
  );

  for (const { id } of venues.filter(({ name }) => FEATURED[name]?.tags)) {
    await confirmDinerTags(context, { venueId: id });
  }

  const venueNamed = (name) =>
    readVenue(context, venues.find((venue) => venue.name === name).id);
  await seedDesk(context, venueNamed, reviewers[0]);
};
