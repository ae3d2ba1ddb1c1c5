import { fold } from "@morselway/rules/fold";
import { distanceMeters } from "@morselway/rules/geo";
import { LIKENESS, nameLikeness } from "./nameLikeness.js";
import { phoneEndingOf } from "./phone.js";

// One source pins the door, another the middle of the building.
const REACH_METERS = 80;
const SAME_DOOR_METERS = 15;

// Scores are in meters: each piece of evidence is worth being this much nearer.
const EVIDENCE_METERS = 100;
const CLEAR_LEAD_METERS = 30;

/** 1 when both know a thing and agree, -1 when they differ, 0 when either doesn't know. */
const agreement = (a, b) => (a && b ? (a === b ? 1 : -1) : 0);

const houseNumberOf = ({ address }) =>
  fold(address ?? "").match(/\b\d{1,4}(?!\d)/)?.[0];

/** Higher is likelier to be one place. Null when they can't be. */
const scorePair = (a, b) => {
  const meters = distanceMeters(a, b);
  const likeness = meters <= REACH_METERS && nameLikeness(a.name, b.name);
  if (!likeness) return null;

  const evidence =
    agreement(houseNumberOf(a), houseNumberOf(b)) +
    agreement(phoneEndingOf(a), phoneEndingOf(b));
  const isBackedUp =
    evidence > 0 || (evidence === 0 && meters <= SAME_DOOR_METERS);
  if (evidence === -2 || (likeness === LIKENESS.partial && !isBackedUp))
    return null;
  return (likeness + evidence) * EVIDENCE_METERS - meters;
};

// A wrong merge gives a venue another's rating, which is worse than showing it twice.
const clearWinners = (pairs) =>
  pairs.filter((pair) =>
    pairs.every(
      (rival) =>
        rival === pair ||
        (rival.sourceId !== pair.sourceId && rival.venueId !== pair.venueId) ||
        rival.score <= pair.score - CLEAR_LEAD_METERS,
    ),
  );

/** Settling the clear pairs can leave a doubtful one without a rival. */
const settle = (pairs) => {
  const winners = clearWinners(pairs);
  if (winners.length === 0) return [];
  const open = pairs.filter(({ sourceId, venueId }) =>
    winners.every(
      (won) => won.sourceId !== sourceId && won.venueId !== venueId,
    ),
  );
  return [...winners, ...settle(open)];
};

const neighboursUnknownTo = (db, source, places) =>
  db.rows(
    `select place.number, id, name, near.lat, near.lng, address, phone
     from unnest($2::float8[], $3::float8[]) with ordinality as place (lat, lng, number)
     join venues as near on point <@ cube_enlarge(earth_point(place.lat, place.lng), $4, 3)
     where not exists (select from venue_facts where venue_id = near.id and source = $1)`,
    [
      source,
      places.map(({ lat }) => lat),
      places.map(({ lng }) => lng),
      REACH_METERS,
    ],
  );

/**
 * For `{sourceId, facts}` records that are new from `source`, the venues we already have of them
 * from elsewhere, as a Map of sourceId to venue id. No venue is given to two records.
 */
export const findSamePlaces = async (db, source, records) => {
  const neighbours = await neighboursUnknownTo(
    db,
    source,
    records.map(({ facts }) => facts),
  );
  const pairs = neighbours
    .map((venue) => {
      const { sourceId, facts } = records[venue.number - 1];
      return { sourceId, venueId: venue.id, score: scorePair(facts, venue) };
    })
    .filter(({ score }) => score !== null);
  return new Map(
    settle(pairs).map(({ sourceId, venueId }) => [sourceId, venueId]),
  );
};
