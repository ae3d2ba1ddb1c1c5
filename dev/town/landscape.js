import { PARKS, WEST_BANK } from "./plan.js";
import { range } from "./random.js";

const HORIZON = 70;
const KERB = 0.1;

const box = ({ west, east, south, north }, inset = 0) => [
  [west + inset, south + inset],
  [east - inset, south + inset],
  [east - inset, north - inset],
  [west + inset, north - inset],
  [west + inset, south + inset],
];

const blob = ([column, row], size) =>
  range(0, 24).map((step) => {
    const angle = ((step % 24) * Math.PI) / 12;
    const reach = size * (1 + 0.18 * Math.sin(3 * angle + column));
    return [column + reach * Math.cos(angle), row + reach * Math.sin(angle)];
  });

const riverBank = (side) =>
  range(-1, HORIZON).map((row) => [
    WEST_BANK + 0.5 + side * (0.27 + 0.06 * Math.sin(row * 0.9 + side)),
    row,
  ]);

const water = (name, spots) => ({ tags: { natural: "water", name }, spots });

const park = (bounds) => {
  const { name, west, east, south, north } = bounds;
  return [
    { tags: { leisure: "park", name }, spots: box(bounds, KERB) },
    {
      tags: { highway: "footway", name: `${name} Path` },
      spots: [
        [west, south],
        [east, north],
      ],
    },
  ];
};

const pier = (...spots) => ({ tags: { man_made: "pier" }, spots });

/** Water, greenery and piers, as `{tags, spots}`. */
export const LANDSCAPE = [
  water(
    "Merrow Bay",
    box({ west: -HORIZON, east: HORIZON, south: -HORIZON, north: -0.3 }),
  ),
  water("River Sallow", [
    ...riverBank(-1),
    ...riverBank(1).reverse(),
    riverBank(-1)[0],
  ]),
  water("Abbey Pond", blob([-3.9, 14.7], 0.6)),
  ...PARKS.flatMap(park),
  ...[
    [-24, 10],
    [-19, 22],
    [1, 28],
    [19, 22],
    [25, 10],
  ].map((spot) => ({
    tags: { natural: "wood" },
    spots: blob(spot, 4),
  })),
  pier([-5, -0.2], [-4.5, -3], [-1, -4.4]),
  pier([4, -0.2], [3.6, -3], [1, -4.2]),
  ...range(-2, 2).map((column) => pier([column, -0.2], [column, -1.2])),
];
