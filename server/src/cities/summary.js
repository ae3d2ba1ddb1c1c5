import { countOf } from "@morselway/rules/venueWording";

const COVERAGE = {
  "Opening hours": (facts) => facts.openingHours,
  Address: (facts) => facts.address,
  Cuisine: (facts) => facts.cuisine.length > 0,
  "Diet or setting": (facts) => facts.tags.length > 0,
  Atmosphere: (facts) => facts.atmosphere.length > 0,
  Phone: (facts) => facts.phone,
  Website: (facts) => facts.website,
  "Tax number": (facts) => facts.taxNumber,
};

/** The lines that end an import. */
export const summarise = ({
  name,
  current,
  gone,
  districtCount,
  unplacedCount,
}) => {
  const all = current.map(({ facts }) => facts);
  const updated = current.filter(({ venueId }) => venueId).length;
  const unread = all.filter(
    (facts) => facts.hoursText && !facts.openingHours,
  ).length;
  return [
    `${name}: ${countOf(all.length, "venue")} (${all.length - updated} new, ${updated} updated), ${gone.length} marked closed, ${countOf(districtCount, "district")}.`,
    ...Object.entries(COVERAGE).map(([label, isKnown]) => {
      const count = all.filter(isKnown).length;
      return `  ${label.padEnd(16)}${String(count).padStart(6)}${`${Math.round((100 * count) / all.length)}%`.padStart(6)}`;
    }),
    unread > 0 &&
      `The hours of ${countOf(unread, "venue")} couldn't be read, and show as unknown.`,
    unplacedCount > 0 &&
      `Left out ${countOf(unplacedCount, "venue")} whose position the extract lacks.`,
    "An extract has no prices, photos or ratings: they come from a place provider, editors and diners.",
  ].filter(Boolean);
};
