/** Dishes that people ask for, by the cuisine that serves them. An underscore joins a phrase. */
export const DISHES = {
  american: "mac_and_cheese milkshake",
  bakery: "croissant sourdough",
  balkan: "cevapi cevapcici burek",
  barbecue: "ribs brisket pulled_pork",
  breakfast: "eggs_benedict omelette porridge fry_up",
  british: "sunday_roast",
  burgers: "cheeseburger",
  cakes: "cheesecake cinnamon_bun brownie tart strudel",
  chinese: "peking_duck chow_mein bao wonton mapo_tofu kung_pao",
  coffee: "flat_white latte cappuccino cortado americano caffeine",
  dumplings: "gyoza jiaozi",
  ethiopian: "injera",
  french: "bistro coq_au_vin ratatouille escargot quiche",
  georgian: "khachapuri khinkali",
  german: "sauerbraten spätzle sauerkraut",
  greek: "moussaka tzatziki",
  hungarian: "goulash",
  indian:
    "biryani tikka masala tandoori naan dosa dal korma vindaloo samosa butter_chicken",
  indonesian: "nasi_goreng rendang satay",
  italian: "risotto tiramisu trattoria osteria antipasti",
  japanese: "tempura katsu yakitori bento soba",
  korean: "bibimbap kimchi bulgogi",
  malaysian: "laksa",
  mexican: "quesadilla enchilada nachos fajita guacamole",
  middle_eastern: "hummus houmous shakshuka tabbouleh",
  moroccan: "tagine tajine",
  nepalese: "momo",
  pasta: "spaghetti carbonara lasagne lasagna bolognese gnocchi ravioli",
  peruvian: "ceviche",
  pizza: "calzone margherita",
  polish: "pierogi",
  seafood: "oyster mussels lobster prawn shrimp salmon crab",
  steak: "ribeye rib_eye sirloin entrecote",
  sushi: "sashimi maki nigiri",
  tea: "matcha chai",
  thai: "pad_thai tom_yum green_curry red_curry thai_curry",
  turkish: "baklava köfte",
  ukrainian: "borscht",
  vietnamese: "banh_mi summer_roll",
};

// Asking for the first is asking for any of the rest.
const FAMILIES = {
  african: ["ethiopian", "moroccan"],
  american: ["burgers", "barbecue"],
  asian: [
    "chinese",
    "japanese",
    "thai",
    "vietnamese",
    "korean",
    "indonesian",
    "malaysian",
    "taiwanese",
    "sushi",
    "ramen",
    "noodles",
  ],
  desserts: ["cakes", "ice_cream", "crepes", "waffles", "doughnuts"],
  italian: ["pizza", "pasta"],
  japanese: ["sushi", "ramen"],
  latin_american: ["mexican", "peruvian", "brazilian", "argentinian"],
  mediterranean: ["greek", "spanish", "italian", "lebanese"],
  middle_eastern: ["lebanese", "persian", "falafel"],
  noodles: ["ramen"],
  nordic: ["finnish"],
  seafood: ["fish_and_chips"],
  spanish: ["tapas"],
  turkish: ["kebab"],
};

export const withNarrower = (cuisines) => [
  ...new Set(cuisines.flatMap((id) => [id, ...(FAMILIES[id] ?? [])])),
];

/** An Italian restaurant is likely to have pasta, though no source says so. */
export const broaderThan = (cuisines) =>
  Object.keys(FAMILIES).filter((id) =>
    FAMILIES[id].some((member) => cuisines.includes(member)),
  );
