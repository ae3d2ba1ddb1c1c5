import { randomUUID } from "node:crypto";
import { EARTH_RADIUS_METERS, toRadians } from "@morselway/rules/geo";
import { recordFacts } from "@morselway/server/venues/facts";
import { readVenue } from "@morselway/server/venues/read";

export const CENTRE = { lat: 50.7753, lng: 6.0839 };

/** The position so many meters north of CENTRE. */
export const metersNorth = (meters) => ({
  lat: CENTRE.lat + meters / EARTH_RADIUS_METERS / toRadians(1),
  lng: CENTRE.lng,
});

/** A venue of its own, by default at CENTRE in Germany, as the API gives it. */
export const addVenue = async (
  { context },
  { id = `v_${randomUUID()}`, ...facts } = {},
) => {
  await recordFacts(context, {
    source: "import",
    venueId: id,
    facts: { name: "Casa Verde", ...CENTRE, country: "DE", ...facts },
  });
  return readVenue(context, id);
};
