import { CUISINES } from "@morselway/rules/venues/cuisines";
import {
  ATMOSPHERES,
  PREFERENCE_TAGS,
} from "@morselway/rules/venues/vocabulary";
import { priceSigns } from "@morselway/rules/venueWording";

export const FILTER_GROUPS = {
  cuisine: { title: "Cuisine", nameOf: (id) => CUISINES[id] },
  budget: {
    title: "Budget",
    nameOf: (priceLevel, country) => priceSigns({ priceLevel, country }),
  },
  tags: { title: "Diet and setting", nameOf: (id) => PREFERENCE_TAGS[id] },
  atmosphere: { title: "Atmosphere", nameOf: (id) => ATMOSPHERES[id] },
};

/** "Cuisine", "Thai" or "Thai +2". */
export const describeChoice = (group, [first, ...others], country) => {
  const { title, nameOf } = FILTER_GROUPS[group];
  if (first === undefined) return title;
  return (
    nameOf(first, country) + (others.length > 0 ? ` +${others.length}` : "")
  );
};
