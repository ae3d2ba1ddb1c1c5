// Each stop's kind of venue, and its stay where that isn't the usual one.
const KINDS_BY_THEME = {
  day_to_night: [
    ["cafe"],
    ["ice_cream"],
    ["pub", 60],
    ["restaurant"],
    ["bar", 120],
  ],
  gourmet: [["bar", 40], ["restaurant", 60], ["restaurant"], ["bar", 45]],
  cafe_crawl: [["cafe"], ["cafe", 30], ["cafe"], ["ice_cream"]],
  evening_out: [["pub", 45], ["restaurant"], ["bar"], ["pub"]],
  street_food: [["fast_food"], ["fast_food"], ["ice_cream"], ["cafe", 30]],
  sweet_tooth: [["cafe"], ["ice_cream"], ["cafe"]],
  family: [["cafe", 60], ["restaurant", 75], ["ice_cream"]],
};

const MAEVE = { email: "maeve@morselway.test", displayName: "Maeve D." };
const TOMASZ = { email: "tomasz@morselway.test", displayName: "Tomasz W." };
const PRIYA = { email: "priya@morselway.test", displayName: "Priya N." };

/** The town's routes. One without an author is curated. */
export const OUTINGS = [
  ["Old Harbour", "day_to_night", "Harbour, day to night"],
  ["Old Harbour", "gourmet", "A course at every quay"],
  ["Old Harbour", "street_food", "Lunch without a table", TOMASZ],
  ["Chandlers' Quarter", "evening_out", "Chandlers' after dark"],
  ["Chandlers' Quarter", "cafe_crawl", "Coffee among the sail lofts"],
  ["Chandlers' Quarter", "gourmet", "Our anniversary dinner", MAEVE],
  ["Abbey Hill", "gourmet", "The abbot's table"],
  ["Abbey Hill", "day_to_night", "From the bells to last orders"],
  ["Abbey Hill", "sweet_tooth", "Cake is worth the climb", PRIYA],
  ["Millrace", "cafe_crawl", "A slow morning by the weir"],
  ["Millrace", "day_to_night", "Millrace until the lamps come on"],
  ["Millrace", "evening_out", "Where we go on payday", TOMASZ],
  ["East Strand", "family", "Buckets, spades and lunch"],
  ["East Strand", "day_to_night", "Sunset on the Strand"],
  ["East Strand", "family", "Driving Nan to the seaside", MAEVE, "drive"],
].map(([district, theme, title, author, mode = "walk"]) => ({
  district,
  theme,
  title,
  author,
  mode,
  kinds: KINDS_BY_THEME[theme],
}));
