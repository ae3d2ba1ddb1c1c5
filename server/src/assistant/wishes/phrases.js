import { DRINK_KINDS } from "@morselway/rules/venues/vocabulary";

const CHEAP = { budget: [1, 2] };

/**
 * Each row is [phrases, what they ask for, what they ask for after "not"].
 * Without the third, "not" avoids the second. An underscore joins a phrase.
 */
export const PHRASES = [
  ["vegan plant_based vegane vegaani", { diet: ["vegan"] }],
  [
    "vegetarian veggie meatless meat_free vegetarisch",
    { diet: ["vegetarian"] },
  ],
  [
    "meat",
    { cuisines: ["steak", "grill", "barbecue"] },
    { diet: ["vegetarian"] },
  ],

  ["dog pet puppy", { setting: ["pet_friendly"] }],
  ["kid child children family toddler baby", { setting: ["child_friendly"] }],
  ["view rooftop scenic panorama sunset", { setting: ["view"] }],

  ["cosy cozy snug", { atmosphere: ["cosy"] }],
  ["casual relaxed laid_back informal", { atmosphere: ["casual"] }],
  [
    "lively buzzing loud noisy busy crowded party",
    { atmosphere: ["lively"] },
    { atmosphere: ["quiet"] },
  ],
  [
    "romantic date anniversary intimate candlelit",
    { atmosphere: ["romantic"] },
  ],
  ["quiet quieter calm peaceful", { atmosphere: ["quiet"] }],
  [
    "fine_dining tasting_menu gourmet michelin fancy posh upscale elegant special_occasion",
    { atmosphere: ["fine_dining"] },
    { atmosphere: ["casual"] },
  ],
  [
    "outside outdoor terrace patio al_fresco open_air garden",
    { atmosphere: ["outdoor_seating"] },
  ],
  ["live_music jazz band", { atmosphere: ["live_music"] }],
  ["group team colleagues birthday", { atmosphere: ["good_for_groups"] }],

  ["restaurant dinner supper", { kinds: ["restaurant"] }],
  ["cafe coffee_shop", { kinds: ["cafe"] }],
  ["pub beer pint ale", { kinds: ["pub", "biergarten"] }],
  ["bar cocktail wine", { kinds: ["bar"] }],
  ["drink nightcap aperitif", { kinds: DRINK_KINDS }],
  ["beer_garden biergarten", { kinds: ["biergarten"] }],
  [
    "fast_food quick snack takeaway take_away takeout street_food hurry",
    { kinds: ["fast_food", "food_court"] },
  ],
  ["food_court food_hall", { kinds: ["food_court"] }],
  ["food eat lunch meal bite hungry starving", { cues: ["meal"] }],

  ["cheap budget affordable inexpensive broke", CHEAP],
  ["cheapest", { budget: [1] }],
  ["mid_range moderate reasonable", { budget: [2, 3] }],
  ["expensive pricey splurge luxury high_end", { budget: [3, 4] }, CHEAP],
  ["cheaper less_expensive more_affordable", { cues: ["cheaper"] }],
  ["too_expensive too_pricey", { cues: ["cheaper"] }, CHEAP],
  ["fancier pricier more_expensive", { cues: ["dearer"] }],

  ["open now currently", { cues: ["openNow"] }],
  [
    "closer nearer closest nearest too_far",
    { cues: ["closest"] },
    { cues: ["closest"] },
  ],
  ["best top_rated highly_rated better", { cues: ["best"] }],
  [
    "else other another different more_options more_ideas more_places",
    { cues: ["others"] },
  ],
  ["instead actually what_about how_about rather same", { cues: ["followUp"] }],
  ["surprise start_over start_again forget never_mind", { cues: ["afresh"] }],

  [
    "no not non nothing without except dont doesnt cant isnt hate avoid allergic anything_but anywhere_but other_than instead_of rather_than tired_of sick_of kein keine ohne",
    { cues: ["not"] },
  ],

  // These hold a word from above, and mean something else.
  [
    "dont_know dont_mind dont_care cant_decide cant_wait not_sure no_idea why_not not_far open_on open_at open_late open_tonight open_tomorrow i_fancy we_fancy fancy_a fancy_some",
    {},
  ],
];

/** Words that are neither a slip of the thumb nor part of a venue's name. */
export const EVERYDAY_WORDS = `
  about after afternoon again also anyone anything anywhere area around available away back been before
  both bring choose close come could craving day decent does doing down eating evening ever exists
  favourite feel feeling find five for four free fresh friend friendly from give going good grab great have
  having hello help here house idea into just kind know late later like little look looking love lovely make
  many maybe menu might miss mood more morning most much must near nearby need next nice night only
  option order over people perfect pick place please quite really recommend right seating serve
  serving should show some someone something somewhere sort spot still suggest suggestion take tasty
  tell than thank that their them then there these they thing think this those three time today tomorrow
  tonight town very visit walk want watch well were what when where which while will with within work
  would your`;
