import { createHash } from "node:crypto";
import { API_BASE } from "@morselway/rules/links";
import { recordManyFacts } from "../venues/facts.js";

const ID_PREFIX = "p_";

export const toSourceId = (placeId) => ID_PREFIX + placeId;

/** The provider's own id, or null for an id from another source. */
export const toPlaceId = (sourceId) =>
  sourceId.startsWith(ID_PREFIX) ? sourceId.slice(ID_PREFIX.length) : null;

export const photoKey = (name) =>
  createHash("sha256").update(name).digest("hex").slice(0, 24);

const toRecord = ({ id, facts, photos }, label) => ({
  sourceId: toSourceId(id),
  facts: {
    ...facts,
    externalSource: facts.externalRating ? label : null,
    credits: [{ text: label }, ...facts.credits],
    photoNames: photos.map(({ name }) => name),
    photoRefs: photos.map(
      ({ name }) => `${API_BASE}/photos/${id}/${photoKey(name)}`,
    ),
    photoCredits: photos.map(({ credits }) => credits),
  },
});

/** Stores the provider's places. One without a name or a position can't be shown, and is left out. */
export const savePlaces = async (context, places) => {
  const records = places
    .filter(({ id, facts }) => id && facts.name && facts.lat !== undefined)
    .map((place) => toRecord(place, context.places.label));
  if (records.length > 0) await recordManyFacts(context, "provider", records);
};
