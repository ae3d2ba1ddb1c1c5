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
  shape,
  strew,
} from "./shapes.js";

const SCOOPS = ["#F59AB0", "#A9D68B", "#FFE9B0", "#7B4A34", "#F9B84B"];
const DRINKS = ["#F0782D", "#D8344F", "#EDB02F", "#9CC959"];

const HEART = "M0 62C-96 0 -52 -76 0 -34C52 -76 96 0 0 62";

const spoon = () => [
  at(0, 70, bar(13, 170, "#C5CAD6", 6)),
  at(0, -36, oval(22, 32, "#D5D9E3")),
];

/** Drinks and sweet things, each drawn about 230 units round its origin. */
export const TREATS = {
  coffee: () => [
    plate(214),
    at(150, 0, bar(110, 42, "#2F7F8C", 20)),
    plate(146, "#3B97A6", "#7A4220"),
    disc(112, "#BC7B3E"),
    [1.25, 0.98, 0.76, 0.5, 0.3].map((scale, index) =>
      at(0, 0, shape(HEART, index % 2 ? "#C98F55" : "#FFF5E3"), { scale }),
    ),
    at(-176, -30, spoon(), { scale: 0.85 }),
  ],
  cocktail: (random) => [
    plate(206, "#C99A5B", "#B58449"),
    plate(166, "#EAF4F8", random.pick(DRINKS)),
    strew(random, 5, 90, () => [
      bar(70, 70, "#FFFFFF55", 14),
      line("M-22 -20H14", "#FFFFFFAA", 5),
    ]),
    at(84, -84, citrus("#F58A1F", "#FDBE5C"), { scale: 2.1 }),
    at(
      -52,
      44,
      ring(4, 22, () => leaf()),
      { scale: 1.3 },
    ),
    line("M10 30L150 190", "#263043", 13),
  ],
  gelato: (random) => {
    const flavours = random.shuffle(SCOOPS);
    return [
      plate(212, "#FFFFFF", "#DCEEF5"),
      at(
        110,
        -110,
        [
          bar(70, 170, "#E3AE5F", 8),
          [-18, 0, 18].map((x) => line(`M${x} -76V76`, "#C58B3C", 3)),
        ],
        { turn: 45 },
      ),
      ring(3, 76, (index) => [
        disc(88, SHADE),
        ring(13, 68, () => disc(18, flavours[index])),
        disc(74, flavours[index]),
        line("M-10 -48Q40 -42 48 6", "#FFFFFF66", 9),
      ]),
      strew(random, 26, 120, () => bar(9, 5, "#5A3220")),
      at(20, -12, leaf()),
      disc(20, "#C81E3C"),
      at(-248, -30, spoon()),
    ];
  },
  tart: (random) => [
    plate(226),
    ring(26, 164, () => disc(21, "#D99A4A")),
    disc(166, "#E6B066"),
    disc(150, "#FFF0C6"),
    ring(12, 112, () => [
      shape("M32 0Q-4 -38 -26 -18V18Q-4 38 32 0", "#DE3345"),
      strew(random, 6, 15, () => disc(1.8, "#FFE08A")),
    ]),
    ring(12, 62, () => [disc(15, "#40488F"), disc(4, "#272C5E")]),
    ring(3, 20, () => leaf()),
    disc(16, "#DE3345"),
  ],
};
