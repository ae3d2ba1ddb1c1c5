import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { addVenue, metersNorth } from "./venues.js";

/** A venue at each of these distances north of CENTRE. */
export const addVenuesAlong = async (server, distances) => {
  const venues = [];
  for (const meters of distances) {
    venues.push(
      await addVenue(server, { name: `At ${meters}`, ...metersNorth(meters) }),
    );
  }
  return venues;
};

export const stopsAt = (venues) => venues.map(({ id }) => ({ venueId: id }));

export const routeThrough = (venues, changes) => ({
  title: "Harbour walk",
  theme: "gourmet",
  district: "Old Harbour",
  mode: "walk",
  visibility: "private",
  stops: stopsAt(venues),
  ...changes,
});

const save = async (client, id, input) => {
  const { status, body } = await client.put(`/routes/${id}`, input);
  assert.equal(status, 200, body.message);
  return body;
};

export const addRoute = (client, venues, changes) =>
  save(client, randomUUID(), routeThrough(venues, changes));

/** Saves changes made to this version of a route. */
export const editRoute = (client, { id, stops, legs, ...route }, changes) =>
  save(client, id, {
    ...route,
    stops: stops.map(({ venue, ...stop }) => stop),
    ...changes,
  });
