// With the first and last stop fixed, fewer than `toReorder` have only one order.
export const STOPS = { min: 2, toReorder: 4, max: 12 };

export const TITLE_LENGTH = { min: 3, max: 60 };

export const TRAVEL_MODES = { walk: "Walking", drive: "Driving" };

/** From the fewest readers to the most. */
export const VISIBILITIES = {
  private: "Only me",
  link: "Friends with the link",
  community: "Community",
};
