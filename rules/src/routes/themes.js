export const THEMES = {
  gourmet: "Gourmet tour",
  day_to_night: "Day to night",
  cafe_crawl: "Café crawl",
  evening_out: "Evening out",
  street_food: "Street food",
  sweet_tooth: "Sweet tooth",
  family: "Family day",
  other: "A bit of everything",
};

/** When such an outing begins, for a route that suggests no time of its own. */
export const USUAL_START_TIMES = {
  gourmet: "17:00",
  day_to_night: "15:00",
  cafe_crawl: "10:00",
  evening_out: "18:30",
  street_food: "12:00",
  sweet_tooth: "14:00",
  family: "11:00",
  other: "12:00",
};
