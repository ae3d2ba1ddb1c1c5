import { randomUUID } from "node:crypto";
import { estimateLeg } from "@morselway/rules/routes/legs";
import { route } from "@morselway/rules/routes/schemas";

/** Every leg is 700 m and nine minutes. */
export const makeLeg = (from, to) => ({
  ...estimateLeg(from, to, "walk"),
  meters: 700,
  seconds: 540,
  estimated: false,
  steps: [
    {
      turn: "start",
      text: `Walk from ${from.name} to ${to.name}.`,
      meters: 700,
    },
  ],
});

/** A private route of the user's own, unless `fields` say otherwise. */
export const makeRoute = (venues, { stops = [], ...fields } = {}) =>
  route.parse({
    id: randomUUID(),
    ownerId: "owner",
    authorName: "Ana Lima",
    curated: false,
    title: "Harbour walk",
    theme: "gourmet",
    district: "Old Town",
    mode: "walk",
    visibility: "private",
    stopCount: venues.length,
    stopNames: venues.map(({ name }) => name),
    totalMeters: 1400,
    totalSeconds: 1080,
    durationSeconds: 7200,
    updatedAt: "2027-01-01T00:00:00.000Z",
    revision: 1,
    startTime: null,
    shareSlug: null,
    withdrawn: false,
    canEdit: true,
    stops: venues.map((venue, order) => ({
      stayMinutes: null,
      ...stops[order],
      venueId: venue.id,
      order,
      venue,
    })),
    legs: venues.slice(1).map((to, index) => makeLeg(venues[index], to)),
    bypasses: [],
    progress: null,
    ...fields,
  });
