import { weeklyHours } from "@morselway/rules/venues/hours";
import { createFakeApi } from "../support/fakeApi";
import { makeRoute } from "../support/routes";
import { makeVenue } from "../support/venues";

const SATURDAY_NOON = new Date("2027-01-09T11:00Z");

export const SOMEONE_ELSES = {
  canEdit: false,
  visibility: "community",
  shareSlug: "their-slug",
  authorName: "Ben",
};

export const lantern = makeVenue({
  name: "Lantern",
  kind: "cafe",
  district: "Old Town",
});
export const mira = makeVenue({ name: "Mira" });
export const gelato = makeVenue({
  name: "Gelato",
  kind: "ice_cream",
  openingHours: weeklyHours([{ day: 5, from: 600, to: 1140 }]),
});
export const heron = makeVenue({ name: "Heron", kind: "bar" });

/** An API on a Saturday noon, with one route through Lantern, Mira and Gelato. */
export const townWithRoute = (fields, venues = [lantern, mira, gelato]) => {
  jest.setSystemTime(SATURDAY_NOON);
  const api = createFakeApi();
  const route = makeRoute(venues, fields);
  Object.assign(api.data, {
    venues: [lantern, mira, gelato, heron],
    routes: [route],
  });
  return { api, route, path: `/routes/${route.id}` };
};
