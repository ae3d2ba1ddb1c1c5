import { toRadians } from "@morselway/rules/geo";
import { CUISINES } from "@morselway/rules/venues/cuisines";
import { describeOpenState } from "@morselway/rules/venues/hoursText";
import {
  ATMOSPHERES,
  describeTag,
  KINDS,
} from "@morselway/rules/venues/vocabulary";

// A thousandth of a degree of latitude is 111 m.
const STEPS_PER_DEGREE = 1000;

/** To about 100 m. Meridians draw together towards the poles, so longitude takes wider steps there. */
export const roundPosition = (position) => {
  const round = (degrees, steps) =>
    (Math.round((degrees * STEPS_PER_DEGREE) / steps) * steps) /
    STEPS_PER_DEGREE;
  const lat = round(position.lat, 1);
  const steps = Math.min(
    Math.round(1 / Math.cos(toRadians(lat))),
    STEPS_PER_DEGREE,
  );
  return {
    lat,
    lng: Math.max(-180, Math.min(180, round(position.lng, steps))),
  };
};

// Unknown facts are left out, which keeps 30 candidates within a small model's context.
const describeCandidate = (venue, now) => {
  const { label, detail } = describeOpenState(venue, now);
  const facts = {
    id: venue.id,
    name: venue.name,
    kind: KINDS[venue.kind],
    cuisine: venue.cuisine.map((id) => CUISINES[id]).join(", "),
    features: [
      ...venue.tags.map((tag) => describeTag(venue, tag)),
      ...venue.atmosphere.map((id) => ATMOSPHERES[id]),
    ].join(", "),
    priceLevel: venue.priceLevel,
    verifiedRating: venue.appRating,
    outsideRating: venue.externalRating,
    hours: detail ? `${label}, ${detail}` : label,
    meters: venue.distanceMeters,
  };
  return Object.fromEntries(
    Object.entries(facts).filter(([, fact]) => fact !== null && fact !== ""),
  );
};

/** All that the model is told. `position` is the rounded one, which the distances start from too. */
export const writeBrief = ({
  question,
  preferences: { tags, cuisines, budget },
  position,
  candidates,
  now,
}) => ({
  question,
  preferences: { tags, cuisines, budget },
  position,
  candidates: candidates.map((venue) => describeCandidate(venue, now)),
});
