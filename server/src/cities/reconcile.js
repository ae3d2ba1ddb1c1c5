import { fold } from "@morselway/rules/fold";
import { distanceMeters } from "@morselway/rules/geo";

const REDRAWN_METERS = 60;

export const sourceIdOf = ({ type, id }) => `osm_${type[0]}${id}`;

const isWithin = ({ lat, lng }, { south, west, north, east }) =>
  lat >= south &&
  lat <= north &&
  (west <= east ? lng >= west && lng <= east : lng >= west || lng <= east);

const isSamePlace = (a, b) =>
  distanceMeters(a, b) <= REDRAWN_METERS && fold(a.name) === fold(b.name);

/**
 * Sets an extract's records against the city's earlier ones. `current` are the records, of which
 * one that mappers have redrawn keeps its venue; `gone` are those to close.
 */
export const reconcile = (records, earlier, { areas, listed }) => {
  const stillListed = new Set(listed.map(sourceIdOf));
  const knownIds = new Map(
    earlier.map(({ sourceId, venueId }) => [sourceId, venueId]),
  );
  const missing = new Set(
    earlier.filter(({ sourceId }) => !stillListed.has(sourceId)),
  );

  const current = records.map((record) => {
    if (knownIds.has(record.sourceId))
      return { ...record, venueId: knownIds.get(record.sourceId) };
    const redrawn = [...missing].find(({ facts }) =>
      isSamePlace(facts, record.facts),
    );
    missing.delete(redrawn);
    return { ...record, venueId: redrawn?.venueId };
  });
  const gone = [...missing]
    .filter(
      ({ facts }) =>
        facts.status !== "closed_for_good" &&
        areas.some((area) => isWithin(facts, area)),
    )
    .map((record) => ({
      ...record,
      facts: { ...record.facts, status: "closed_for_good", hoursDueOn: null },
    }));
  return { current, gone };
};
