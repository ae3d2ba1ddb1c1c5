const HOURS = {
  early: [
    "Mo-Fr 07:30-17:00; Sa,Su 08:30-17:00",
    "Mo-Su 08:00-18:00",
    "Mo-Sa 07:00-19:00; Su 09:00-16:00",
  ],
  daytime: ["Mo-Su 11:00-21:00", "Tu-Su 11:00-19:00", "Mo-Su 10:00-20:00"],
  meals: [
    "Mo-Su 12:00-22:30",
    "Mo-Th 12:00-22:00; Fr,Sa 12:00-23:30; Su 13:00-21:00",
    "Tu-Su 12:00-15:00,17:30-22:30",
  ],
  dinner: ["Tu-Sa 18:00-23:00", "We-Su 17:30-23:00", "Mo-Su 17:00-23:00"],
  quick: ["Mo-Su 11:30-23:00", "Su-Th 12:00-24:00; Fr,Sa 12:00-03:00"],
  late: ["Mo-Su 16:00-01:00", "Su-Th 17:00-24:00; Fr,Sa 17:00-02:30"],
  pub: ["Su-Th 12:00-23:30; Fr,Sa 12:00-00:30", "Mo-Su 11:00-24:00"],
};

const STYLES = {
  cafe: {
    kind: "cafe",
    hours: HOURS.early,
    prices: [1, 1, 2],
    moods: ["cosy", "quiet", "casual"],
  },
  sweet: {
    kind: "ice_cream",
    hours: HOURS.daytime,
    prices: [1],
    moods: ["casual"],
  },
  counter: {
    kind: "fast_food",
    hours: HOURS.quick,
    prices: [1, 1, 2],
    moods: ["casual", "lively"],
  },
  everyday: {
    kind: "restaurant",
    hours: HOURS.meals,
    prices: [1, 2, 2, 2, 3],
    moods: ["casual", "cosy", "lively", "good_for_groups"],
  },
  smart: {
    kind: "restaurant",
    hours: HOURS.dinner,
    prices: [3, 3, 4],
    moods: ["romantic", "fine_dining", "quiet"],
  },
  bar: {
    kind: "bar",
    hours: HOURS.late,
    prices: [2, 3],
    moods: ["lively", "romantic", "live_music", "cosy"],
  },
  pub: {
    kind: "pub",
    hours: HOURS.pub,
    prices: [1, 2],
    moods: ["live_music", "cosy", "good_for_groups", "lively"],
  },
};

// Style, cuisine, the dish in its pictures, and the venues' names.
const ROWS = [
  [
    "cafe",
    "coffee_shop",
    "coffee",
    "Slack Tide Coffee, Early Gull, Crema & Compass, The Daily Knot, Little Ferry Café, Foghorn Roasters, Pilot Light, Second Sitting, Kettle & Keel, Café Marée, Wren Espresso, The Reading Room, Half Eight, Moored",
  ],
  [
    "cafe",
    "breakfast",
    "eggs",
    "Yolk & Anchor, Morning Catch, Soda Bread Club, The Late Riser, Sunny Side Quay, Butter Dish, Porridge & Co, Toast Rack",
  ],
  [
    "cafe",
    "bakery;cake",
    "tart",
    "Proof & Crumb, Nan's Oven, The Flour Boat, Pâtisserie Odile, Barm & Brack, Rye Society, Sugar Kelp, Almond Tree Bakery",
  ],
  [
    "cafe",
    "tea;cake",
    "tart",
    "The Willow Pot, Clipper Tea Rooms, Two Spoons, Miss Delaney's, Steeped",
  ],
  [
    "sweet",
    "ice_cream",
    "gelato",
    "Cold Snap, Scoop Ahoy, Gelateria Luna Piena, The Drifting Cone, Ninety-Nine Steps, Polar Puffin, Milk & Brine, Sorbetto Rosa, Wafer Thin, Sundae Best",
  ],
  [
    "counter",
    "fish_and_chips",
    "fish",
    "The Battered Oar, Vinegar Joe's, Skipper's Chipper, Golden Haddock, Net & Fryer",
  ],
  [
    "counter",
    "burger",
    "burger",
    "Bun Voyage, Dockside Patty, Smash Shack, Big Buoy Burgers, Griddle Nine, Stacked High",
  ],
  [
    "counter",
    "kebab;falafel",
    "mezze",
    "Bosphorus Döner, Chickpea Corner, Pitta Pier, Sumac Express, Kadıköy Grill",
  ],
  [
    "counter",
    "sandwich",
    "burger",
    "Lina's Deli, The Blaa Counter, Doorstep Sandwiches, Pickle & Rind, Crusts Off",
  ],
  [
    "everyday",
    "pizza;italian",
    "pizza",
    "Pizzeria Faro, Ember & Dough, Quattro Venti, Nonna Pia, Slice of Salerno, Il Molo, Cornicione, Vesuvio Piccolo",
  ],
  [
    "everyday",
    "italian;pasta",
    "pasta",
    "Trattoria Gabbiano, Osteria del Ponte, Farina Fina, La Barchetta, Da Ottavia, Sale e Salvia, Tre Forchette",
  ],
  [
    "everyday",
    "mexican",
    "tacos",
    "La Sirena Loca, Taquería Marea, Agave Azul, El Farolito Rojo, Maíz y Mar",
  ],
  [
    "everyday",
    "japanese;sushi",
    "sushi",
    "Umi no Ie, Sushi Kamome, Nori & Rice, Minato Table, Hachi Hachi",
  ],
  [
    "everyday",
    "ramen;japanese",
    "noodles",
    "Ramen Todai, Broth Brothers, Menya Nami, Slurp Street",
  ],
  [
    "everyday",
    "chinese;dumplings",
    "dumplings",
    "Jade Junk, Eighteen Folds, Lucky Carp, Auntie Mei's, Red Pepper Pavilion",
  ],
  [
    "everyday",
    "indian",
    "curry",
    "Malabar Tide, Cardamom House, Tiffin Yard, Monsoon Wharf, The Tamarind Room, Dosa Junction",
  ],
  [
    "everyday",
    "thai",
    "curry",
    "Baan Talay, Lime Leaf, Little Krabi, Galangal Garden",
  ],
  [
    "everyday",
    "vietnamese",
    "noodles",
    "Phở Hải Âu, Hanoi Ferry, Mint & Star Anise, Bếp Nhà",
  ],
  [
    "everyday",
    "lebanese",
    "mezze",
    "Mira Meze House, Cedar & Salt, Beit Salma, Za'atar Yard",
  ],
  [
    "everyday",
    "greek",
    "mezze",
    "Taverna Kyma, Blue Caique, Ouzeri Eleni, Olive & Oar",
  ],
  [
    "everyday",
    "spanish;tapas",
    "mezze",
    "La Gaviota, Pintxo Norte, Bodega Ría, Poco a Poco, El Puerto Chico",
  ],
  ["everyday", "korean", "noodles", "Busan Social, Kimchi Cellar, Hana Bap"],
  [
    "everyday",
    "salad",
    "salad",
    "Root & Shoot, The Green Galley, Sprout Yard, Wild Sorrel, Beet Street, Good Earth Kitchen",
  ],
  [
    "everyday",
    "seafood",
    "fish",
    "The Mussel Pot, Creel & Claw, Low Water, Herring Girls, The Crab Shed, Day Boat",
  ],
  [
    "smart",
    "seafood",
    "fish",
    "Pearl & Samphire, Fathom Five, The Oyster Office, Spring Tide, Turbot",
  ],
  [
    "smart",
    "french",
    "steak",
    "Le Cormoran, Maison Aubin, Chez Solène, Bistro du Phare",
  ],
  [
    "smart",
    "steak_house",
    "steak",
    "Char & Marrow, The Drovers' Hall, Black Kerry, Iron & Oak",
  ],
  [
    "smart",
    "irish",
    "steak",
    "Hearth & Hedgerow, The Harbourmaster's Table, Dillisk, Furrow, Number Twelve",
  ],
  [
    "bar",
    "",
    "cocktail",
    "Dead Reckoning, The Velvet Buoy, Blue Hour, Juniper & Tide, Bitter End, Low Lamp, Moonraker's, Sloe Boat, The Chart Room, Last Ferry",
  ],
  [
    "bar",
    "tapas",
    "cocktail",
    "Cork & Cask, Vinoteca Sal, Small Pours, The Tasting Deck, Decanted",
  ],
  [
    "pub",
    "irish",
    "fish",
    "The Merrow's Rest, The Jolly Cooper, Hanratty's, The Three Herrings, The Rope & Pulley, Tobin's Corner, The Wet Dog, The Old Lifeboat, Maggie Furlong's, The Bell & Bollard, The Tipsy Curlew, The Seal & Fiddle",
  ],
];

/** Every venue that the generator places at random: a name, and the choices that suit it. */
export const CONCEPTS = ROWS.flatMap(([style, cuisine, dish, names]) =>
  names.split(", ").map((name) => ({ ...STYLES[style], name, cuisine, dish })),
);
