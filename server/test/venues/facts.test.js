import assert from "node:assert/strict";
import { after, test } from "node:test";
import { wallClock } from "@morselway/rules/venues/clock";
import fc from "fast-check";
import { DateTime } from "luxon";
import { startTestServer } from "../../../test/support/server.js";
import { addVenue } from "../../../test/support/venues.js";
import { correctVenue } from "../../src/venues/corrections.js";
import { forgetFacts, recordFacts } from "../../src/venues/facts.js";
import { findNearby } from "../../src/venues/nearby.js";
import { readVenue } from "../../src/venues/read.js";
import { utcOffsetsOf } from "../../src/venues/utcOffsets.js";

const server = await startTestServer();
const { context } = server;
after(server.close);

const say = (source, venueId, facts) =>
  recordFacts(context, { source, venueId, facts });

test("sources that write at once all count, and a purge of one loses nothing of the others", async () => {
  const { id } = await addVenue(server, {
    tags: ["vegetarian"],
    phone: "0241 1",
  });
  await Promise.all([
    say("provider", id, {
      name: "CASA VERDE",
      priceLevel: 3,
      externalRating: 4.4,
      phone: "0241 2",
    }),
    say("diners", id, { tags: ["view"] }),
    correctVenue(context, id, { priceLevel: 2 }),
  ]);
  const seen = async () => {
    const { name, priceLevel, externalRating, phone, tags, confirmedByDiners } =
      await readVenue(context, id);
    return { name, priceLevel, externalRating, phone, tags, confirmedByDiners };
  };
  const lasting = {
    name: "Casa Verde",
    priceLevel: 2,
    tags: ["vegetarian", "view"],
    confirmedByDiners: ["view"],
  };
  assert.deepEqual(await seen(), {
    ...lasting,
    externalRating: 4.4,
    phone: "0241 2",
  });

  await forgetFacts(context, "provider", [id]);
  assert.deepEqual(await seen(), {
    ...lasting,
    externalRating: null,
    phone: "0241 1",
  });
});

test("a venue without a source keeps its id, name and position until it is found again", async () => {
  const facts = { name: "Mira", lat: 41, lng: 29 };
  const find = () =>
    recordFacts(context, { source: "provider", sourceId: "p_81", facts });
  assert.deepEqual(await Promise.all([find(), find()]), ["p_81", "p_81"]);

  await forgetFacts(context, "provider", ["p_81"]);
  const { name, lat, lng } = await readVenue(context, "p_81");
  assert.deepEqual({ name, lat, lng }, facts);
  assert.equal((await findNearby(context, facts)).venues.length, 0);

  assert.equal(await find(), "p_81");
  assert.equal((await findNearby(context, facts)).venues.length, 1);
});

test("a label that editors struck out stays out, while diners can add others", async () => {
  const { id } = await addVenue(server, { onlyDiet: "vegan" });
  await correctVenue(context, id, { tags: ["vegetarian"] });
  await say("diners", id, { tags: ["vegan", "view"] });
  const { tags, onlyDiet } = await readVenue(context, id);
  assert.deepEqual(
    { tags, onlyDiet },
    { tags: ["vegetarian", "view"], onlyDiet: null },
  );
});

test("the offsets we send give a zone's wall clock from last month to next year", () => {
  const now = new Date("2027-01-07T12:00Z");
  const zones = fc.constantFrom(
    "Europe/Berlin",
    "America/St_Johns",
    "Australia/Lord_Howe",
    "Africa/Casablanca",
    "Asia/Kathmandu",
  );
  fc.assert(
    fc.property(
      zones,
      fc.integer({ min: -45 * 1440, max: 365 * 1440 }),
      (zone, minutes) => {
        const time = DateTime.fromJSDate(now, { zone }).plus({ minutes });
        assert.deepEqual(
          wallClock({ utcOffsets: utcOffsetsOf(zone, now) }, time.toMillis()),
          {
            date: time.toISODate(),
            minutes: time.hour * 60 + time.minute,
          },
        );
      },
    ),
    { seed: 1, numRuns: 500 },
  );
  assert.equal(
    utcOffsetsOf("Europe/Berlin", now)[1].from,
    Date.parse("2027-03-28T01:00Z"),
  );
});
