import {
  PREFERENCE_TAGS,
  PRICE_LEVELS,
} from "@morselway/rules/venues/vocabulary";
import { priceSigns } from "@morselway/rules/venueWording";

export const TAG_ICONS = {
  vegetarian: "nutrition-outline",
  vegan: "leaf-outline",
  pet_friendly: "paw-outline",
  child_friendly: "happy-outline",
  view: "eye-outline",
};

/** ChipGroup's options, from a vocabulary of id → label. */
export const optionsFrom = (vocabulary, icons = {}) =>
  Object.entries(vocabulary).map(([value, title]) => ({
    value,
    title,
    icon: icons[value],
  }));

export const TAG_OPTIONS = optionsFrom(PREFERENCE_TAGS, TAG_ICONS);

export const budgetOptions = (country) =>
  PRICE_LEVELS.map((priceLevel) => ({
    value: priceLevel,
    title: priceSigns({ priceLevel, country }),
    label: `Price level ${priceLevel} of ${PRICE_LEVELS.length}`,
  }));
