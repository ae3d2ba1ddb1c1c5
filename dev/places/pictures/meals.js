import {
  at,
  bar,
  citrus,
  disc,
  leaf,
  line,
  oval,
  plate,
  ring,
  SHADE,
  strew,
} from "./shapes.js";

const GREENS = ["#3F9B4F", "#68B657", "#2E7D46", "#94CB62"];

const tomato = () => [
  disc(19, "#DD3F2E"),
  ring(3, 8, () => disc(5, "#F7906B")),
];
const egg = () => [
  oval(44, 36, "#FFFFFF"),
  disc(19, "#F8AE1F"),
  at(-6, -6, disc(4, "#FFE29A")),
];
const herbs = (random, radius) =>
  strew(random, 22, radius, () => bar(9, 5, random.pick(GREENS)));
const chips = (random) =>
  strew(random, 20, 52, (index) =>
    bar(80, 16, index % 2 ? "#F6C453" : "#E8A834"),
  );
const strands = (random, radius) =>
  strew(random, 70, radius, (index) =>
    line("M-44 14Q0 -44 44 14", index % 2 ? "#F8D778" : "#E6B54B", 8),
  );
const chopsticks = () =>
  [0, 22].map((x) =>
    at(215 + x, 0, bar(9, 400, "#5B3426"), { turn: 8 + x / 8 }),
  );
const seared = (fill, marks) => [
  at(3, 6, bar(210, 112, SHADE, 50)),
  bar(210, 112, fill, 50),
  [-60, -22, 16, 54].map((x) => line(`M${x + 14} -36L${x - 10} 36`, marks, 7)),
];

const taco = (random) => [
  at(3, 5, disc(90, SHADE)),
  disc(90, "#F3CB72"),
  strew(random, 12, 52, () => leaf(random.pick(GREENS))),
  strew(random, 14, 44, () => bar(24, 18, "#84492B", 8)),
  strew(random, 8, 50, () => bar(13, 13, "#E2432F")),
  strew(random, 4, 40, () => line("M-14 4Q0 -12 14 4", "#E77BB0", 5)),
];

/** Savoury dishes, each drawn about 230 units round its origin. */
export const MEALS = {
  pizza: (random) => [
    plate(232),
    disc(208, "#E2A556"),
    disc(182, "#D5452B"),
    strew(random, 15, 156, () => oval(33, 26, "#FFF1CC")),
    strew(random, 9, 150, () => disc(19, "#A82A22")),
    strew(random, 8, 146, () => leaf()),
    ring(6, 0, () => line("M0 0H205", "#7A2E1A44", 3)),
  ],
  pasta: (random) => [
    plate(228),
    disc(130, "#D9A23C"),
    strands(random, 122),
    strew(random, 14, 48, (index) =>
      disc(26, index % 3 ? "#CE3F28" : "#B93320"),
    ),
    strew(random, 30, 80, () => bar(9, 4, "#FFF7DE")),
    ring(3, 22, () => leaf()),
  ],
  tacos: (random) => [
    plate(232),
    ring(3, 104, () => taco(random)),
    ring(3, -158, () => citrus("#58A83C", "#BBDD6E")),
  ],
  fish: (random) => [
    plate(228),
    at(
      30,
      84,
      strew(random, 26, 66, () => leaf(random.pick(GREENS))),
    ),
    at(
      -92,
      76,
      strew(random, 5, 44, () => [
        oval(29, 23, "#DFAC4E"),
        oval(23, 17, "#F5D784"),
      ]),
    ),
    at(-14, -36, [seared("#F2875C", "#FBC5A6"), herbs(random, 44)], {
      scale: 1.2,
    }),
    at(126, 30, citrus("#F5C518", "#FBE683")),
    at(40, -136, citrus("#F5C518", "#FBE683")),
  ],
  steak: (random) => [
    plate(228),
    at(-44, 88, chips(random)),
    at(88, 74, [
      strew(random, 14, 44, () => leaf(random.pick(GREENS))),
      ring(2, 22, tomato),
    ]),
    at(
      0,
      -56,
      [
        seared("#8A4429", "#52251A"),
        bar(34, 28, "#FBE7A1", 8),
        herbs(random, 30),
      ],
      { scale: 1.25 },
    ),
  ],
  salad: (random) => [
    plate(222, "#FFFFFF", "#E4EBD6"),
    strew(random, 70, 150, () =>
      at(0, 0, leaf(random.pick(GREENS)), { scale: 1.8 }),
    ),
    strew(random, 8, 140, tomato),
    strew(random, 6, 130, () => [disc(18, "#D6407A"), disc(14, "#FFF4F6")]),
    strew(random, 20, 140, () => disc(8, "#EBC273")),
  ],
  sushi: () => [
    plate(222, "#2F3546", "#F4F1EA"),
    ring(8, 132, (index) => [
      disc(42, "#1F3329"),
      disc(35, "#FFFFFF"),
      disc(15, index % 2 ? "#F4794D" : "#7DBB4C"),
    ]),
    [-34, 34].map((y) =>
      at(0, y, seared("#F4794D", "#FDD3BC"), { scale: 0.54 }),
    ),
    chopsticks(),
  ],
  noodles: (random) => [
    plate(222, "#B9352F", "#D08F3F"),
    at(-14, 10, strands(random, 100)),
    at(-76, -104, bar(92, 70, "#233A2C"), { turn: -35 }),
    [-70, -20, 30].map((x) =>
      at(x, 108, [disc(44, "#A8643F"), disc(36, "#EBB996")]),
    ),
    at(104, -6, egg()),
    at(66, -84, egg(), { turn: 40 }),
    herbs(random, 62),
    chopsticks(),
  ],
  dumplings: (random) => {
    const dumpling = () => [
      at(2, 4, disc(55, SHADE)),
      disc(54, "#FFF8EA"),
      ring(9, 7, () => line("M0 0Q16 12 34 4", "#E5D2AE", 4)),
    ];
    return [
      plate(222, "#DDAE66", "#A8763A"),
      disc(174, "#7DB85C"),
      ring(6, 116, dumpling),
      dumpling(),
      herbs(random, 150),
      chopsticks(),
    ];
  },
  curry: (random) => [
    plate(222, "#2B4A6B", "#DD7A22"),
    at(
      56,
      10,
      strew(random, 12, 100, () => bar(42, 36, "#B9531A", 13)),
    ),
    line("M30 -120Q150 -70 100 0T70 120", "#FFEBC8", 7),
    at(-74, 0, [
      disc(96, "#FFF9EC"),
      strew(random, 130, 98, (index) =>
        oval(10, 4, index % 3 ? "#FFFFFF" : "#EBDDBE"),
      ),
    ]),
    at(40, 0, [herbs(random, 90), ring(3, 20, () => leaf())]),
  ],
  mezze: (random) =>
    ring(5, 150, (index) => [
      plate(84, index % 2 ? "#FFFFFF" : "#C4643B"),
      [
        [
          disc(62, "#E9C88C"),
          disc(30, "#D3A62C"),
          strew(random, 7, 24, () => disc(7, "#F6E1B0")),
        ],
        strew(random, 14, 48, (olive) =>
          oval(17, 12, olive % 3 ? "#7C9235" : "#4A2F45"),
        ),
        strew(random, 6, 46, () => [disc(23, "#8B5226"), disc(15, "#A5672F")]),
        [strew(random, 7, 46, tomato), leaf()],
        [disc(62, "#C93672"), disc(18, "#FFFFFF"), herbs(random, 46)],
      ][index],
    ]).concat(citrus("#F5C518", "#FBE683")),
  eggs: (random) => [
    plate(228),
    [-78, 78].map((x) =>
      at(
        x,
        -14,
        [
          bar(146, 190, "#B5722F", 44),
          bar(128, 172, "#F0CE8C", 38),
          strew(random, 12, 44, () => oval(24, 30, "#93BF4E")),
          at(0, 0, egg(), { scale: 1.25, turn: 70 }),
          herbs(random, 62),
        ],
        { turn: x / 12 },
      ),
    ),
    [-44, 0, 44].map((x) => at(x, 126, tomato())),
  ],
  burger: (random) => [
    plate(232),
    at(104, 50, chips(random)),
    at(70, -116, [plate(40), disc(29, "#CE3326")]),
    at(-58, -4, [
      ring(14, 100, () => disc(25, "#68B657")),
      disc(110, "#63341F"),
      bar(186, 186, "#FBC02D", 10),
      disc(102, "#D48A35"),
      at(-8, -8, disc(82, "#E5A44C")),
      strew(random, 30, 80, () => oval(6, 3, "#FFF3D6")),
    ]),
  ],
};
