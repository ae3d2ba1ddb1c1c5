export const PREFERENCE_TAGS = {
  vegetarian: "Vegetarian",
  vegan: "Vegan",
  pet_friendly: "Pet-friendly",
  child_friendly: "Child-friendly",
  view: "With a view",
};

/** The stricter first. */
export const DIETS = ["vegan", "vegetarian"];

export const ATMOSPHERES = {
  cosy: "Cosy",
  casual: "Casual",
  lively: "Lively",
  romantic: "Romantic",
  quiet: "Quiet",
  fine_dining: "Fine dining",
  outdoor_seating: "Outdoor seating",
  live_music: "Live music",
  good_for_groups: "Good for groups",
};

export const KINDS = {
  restaurant: "Restaurant",
  cafe: "Café",
  bar: "Bar",
  pub: "Pub",
  fast_food: "Fast food",
  ice_cream: "Ice cream",
  food_court: "Food court",
  biergarten: "Beer garden",
};

export const MEAL_KINDS = ["restaurant", "fast_food", "food_court"];
export const DRINK_KINDS = ["bar", "pub", "biergarten"];

export const STATUSES = {
  open: "In business",
  closed_for_now: "Closed for now",
  closed_for_good: "Closed for good",
};

export const SORTS = {
  distance: "Distance",
  appRating: "Verified rating",
  externalRating: "Outside rating",
};

export const PRICE_LEVELS = [1, 2, 3, 4];

export const RADIUS_KM = { min: 0.5, default: 2, max: 10 };

/** A preference tag as this venue wears it: "Fully vegan", "Vegan options", "With a view". */
export const describeTag = ({ onlyDiet }, tag) => {
  if (tag === onlyDiet || (tag === "vegetarian" && onlyDiet))
    return `Fully ${tag}`;
  return DIETS.includes(tag)
    ? `${PREFERENCE_TAGS[tag]} options`
    : PREFERENCE_TAGS[tag];
};
