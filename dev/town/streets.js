import { spotBetween } from "./ground.js";
import {
  AVENUES,
  LAST_COLUMN,
  LAST_ROW,
  MAIN_COLUMNS,
  MAIN_ROWS,
  PARKS,
  STREET_NAMES,
  WEST_BANK,
} from "./plan.js";
import { range } from "./random.js";

const BLOCKS_OUT_OF_TOWN = 22;

const rowLine = (row, beyond = 0) =>
  range(-LAST_COLUMN - beyond, LAST_COLUMN + beyond).map((column) => [
    column,
    row,
  ]);

const columnLine = (column, beyond = 0) =>
  range(0, LAST_ROW + beyond).map((row) => [column, row]);

const isBuiltUp = ([column, row]) => {
  const raggedEdge = 1 + 0.09 * Math.sin(column * 0.8 + row * 0.5);
  return (
    Math.hypot(column / LAST_COLUMN, row / LAST_ROW) < raggedEdge &&
    column !== WEST_BANK + 0.5 &&
    !PARKS.some(
      ({ west, east, south, north }) =>
        column > west && column < east && row > south && row < north,
    )
  );
};

const mainRoads = () => [
  ...Object.entries(MAIN_ROWS).map(([row, name], index) => ({
    name,
    highway: index % 2 ? "secondary" : "tertiary",
    spots: rowLine(Number(row), (index % 2) * BLOCKS_OUT_OF_TOWN),
  })),
  ...Object.entries(MAIN_COLUMNS).map(([column, name], index) => ({
    name,
    highway: index % 2 ? "secondary" : "tertiary",
    spots: columnLine(Number(column), (index % 2) * BLOCKS_OUT_OF_TOWN),
  })),
  ...AVENUES.map(({ name, from, step, blocks }) => ({
    name,
    highway: "tertiary",
    spots: range(0, blocks).map((block) =>
      from.map((start, axis) => start + step[axis] * block),
    ),
  })),
];

/** Cuts a line of the plan into stretches of a few blocks, with gaps between some. */
const cutUp = (line, random) => {
  const stretches = [[line[0]]];
  for (const spot of line.slice(1)) {
    const stretch = stretches.at(-1);
    const last = stretch.at(-1);
    const ends = stretch.length > random.integer(2, 9);
    if (!isBuiltUp(spotBetween(last, spot, 0.5))) stretches.push([spot]);
    else if (ends) stretches.push(random.chance(0.8) ? [spot] : [last, spot]);
    else stretch.push(spot);
  }
  return stretches.filter((stretch) => stretch.length > 1);
};

const sideStreets = (random) => {
  const names = random.shuffle(STREET_NAMES);
  return [
    ...range(1, LAST_ROW)
      .filter((row) => !MAIN_ROWS[row])
      .map((row) => rowLine(row)),
    ...range(-LAST_COLUMN, LAST_COLUMN)
      .filter((column) => !MAIN_COLUMNS[column])
      .map((column) => columnLine(column)),
  ]
    .flatMap((line) => cutUp(line, random))
    .map((spots, index) => ({
      name: names[index],
      highway: "residential",
      spots,
    }));
};

const joinedTo = (network, others) => {
  const corners = new Set(network.flatMap(({ spots }) => spots.map(String)));
  const joining = others.filter(({ spots }) =>
    spots.some((spot) => corners.has(String(spot))),
  );
  if (joining.length === 0) return network;
  return joinedTo(
    [...network, ...joining],
    others.filter((street) => !joining.includes(street)),
  );
};

/** One connected network of `{name, highway, spots}`. */
export const layStreets = (random) =>
  joinedTo(mainRoads(), sideStreets(random));
