import { randomUUID } from "node:crypto";
import { fold } from "@morselway/rules/fold";
import { readWeek } from "@morselway/rules/venues/typedHours";
import { Refusal } from "../errors.js";
import { correctVenue } from "./corrections.js";
import { recordFacts } from "./facts.js";
import { lockNewVenues } from "./linkRecords.js";
import { findNearby } from "./nearby.js";
import { readVenue } from "./read.js";
import { toWebsite } from "./website.js";

const SAME_SPOT_KM = 0.05;

const toFacts = ({ position, hours, website, ...rest }) => ({
  ...Object.fromEntries(
    Object.entries(rest).map(([field, value]) => [
      field,
      value === "" ? null : value,
    ]),
  ),
  ...position,
  ...(hours && { openingHours: readWeek(hours) }),
  ...(website !== undefined && { website: toWebsite(website) }),
});

export const readEditorsVenue = async (context, id) => ({
  ...(await readVenue(context, id)),
  ...(await context.db.row(
    "select tax_number, receipt_names from venues where id = $1",
    [id],
  )),
});

const refuseTwin = async (context, { name, position }) => {
  const { venues } = await findNearby(context, {
    ...position,
    radiusKm: SAME_SPOT_KM,
    q: name,
    withClosed: true,
  });
  const twin = venues.find((venue) => fold(venue.name) === fold(name));
  if (twin)
    throw new Refusal(
      409,
      "venue_exists",
      `${twin.name} is already at that spot. Search for it and correct it instead.`,
    );
};

export const createVenue = async (context, details) => {
  const id = await context.db.transaction(async (db) => {
    await lockNewVenues(db);
    await refuseTwin({ ...context, db }, details);
    return recordFacts(
      { ...context, db },
      {
        source: "editors",
        venueId: `ed_${randomUUID()}`,
        facts: toFacts(details),
      },
    );
  });
  return readEditorsVenue(context, id);
};

export const editVenue = async (context, id, changes) => {
  await correctVenue(context, id, toFacts(changes));
  return readEditorsVenue(context, id);
};
