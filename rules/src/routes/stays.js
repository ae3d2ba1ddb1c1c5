export const STAY_MINUTES = { min: 5, max: 480 };

const USUAL_STAYS = {
  restaurant: 90,
  cafe: 45,
  bar: 60,
  pub: 75,
  fast_food: 30,
  ice_cream: 20,
  food_court: 45,
  biergarten: 90,
};

export const stayMinutesAt = (stop) =>
  stop.stayMinutes ?? USUAL_STAYS[stop.venue.kind];
