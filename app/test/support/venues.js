import { venue } from "@morselway/rules/venues/schemas";

export const HERE = { lat: 50.775, lng: 6.084 };

export const OLD_TOWN = {
  ...HERE,
  id: "old-town",
  kind: "district",
  name: "Old Town",
  city: "Eastwick",
  country: "DE",
  venueCount: 12,
};

/** A venue of which little is known, as most real ones are. */
export const makeVenue = ({ name = "Casa Verde", ...fields } = {}) =>
  venue.parse({
    ...Object.fromEntries(
      Object.keys(venue.shape).map((field) => [field, null]),
    ),
    ...Object.fromEntries(
      [
        "cuisine",
        "atmosphere",
        "tags",
        "confirmedByDiners",
        "photoRefs",
        "photoCredits",
        "credits",
      ].map((field) => [field, []]),
    ),
    id: name.toLowerCase().replace(/\W+/g, "-"),
    name,
    lat: HERE.lat + 0.002,
    lng: HERE.lng,
    kind: "restaurant",
    status: "open",
    country: "DE",
    verifiedCount: 0,
    timeZone: "Europe/Berlin",
    utcOffsets: [{ from: 0, minutes: 60 }],
    fetchedAt: "2027-01-01T00:00:00.000Z",
    distanceMeters: undefined,
    ...fields,
  });
