// [icon, gradient, the cuisines and kinds that wear them]
const TILES = [
  ["cafe", "roast", "cafe coffee tea bubble_tea"],
  ["egg", "saffron", "breakfast bakery bagels crepes pancakes waffles"],
  ["ice-cream", "berry", "ice_cream desserts cakes doughnuts"],
  ["pizza", "chilli", "pizza italian pasta"],
  ["fish", "sea", "seafood sushi japanese fish_and_chips hawaiian"],
  [
    "fast-food",
    "saffron",
    "fast_food burgers fries sandwiches sausages american",
  ],
  ["flame", "chilli", "barbecue grill steak kebab chicken argentinian turkish"],
  ["flame", "roast", "indian mexican nepalese pakistani sri_lankan"],
  [
    "restaurant",
    "berry",
    "asian chinese korean noodles ramen dumplings thai vietnamese",
  ],
  ["sunny", "sea", "greek mediterranean spanish tapas portuguese lebanese"],
  ["leaf", "herb", "salads juice falafel vegan vegetarian"],
  ["wine", "plum", "bar french"],
  ["beer", "saffron", "pub biergarten"],
  ["restaurant", "plum", "restaurant food_court"],
];

const TILE_BY_WORD = new Map(
  TILES.flatMap(([icon, gradient, words]) =>
    words.split(" ").map((word) => [word, { icon, gradient }]),
  ),
);

const tileFor = ({ onlyDiet, cuisine, kind }) =>
  [onlyDiet, ...cuisine, kind, "restaurant"]
    .map((word) => TILE_BY_WORD.get(word))
    .find(Boolean);

export default tileFor;
