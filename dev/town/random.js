import prand from "pure-rand";

const STEPS = 2 ** 30;

/** Random choices that are the same for the same seed. */
export const createRandom = (seed) => {
  const generator = prand.xoroshiro128plus(seed);
  // Near seeds give near first values until the state is stirred.
  generator.unsafeJump();
  const integer = (min, max) =>
    prand.unsafeUniformIntDistribution(min, max, generator);
  const between = (min, max) =>
    min + ((max - min) * integer(0, STEPS - 1)) / STEPS;
  return {
    integer,
    between,
    chance: (likelihood) => between(0, 1) < likelihood,
    pick: (items) => items[integer(0, items.length - 1)],
    shuffle: (items) =>
      items
        .map((item) => ({ item, rank: between(0, 1) }))
        .sort((a, b) => a.rank - b.rank)
        .map(({ item }) => item),
  };
};

/** The whole numbers from `first` to `last`. */
export const range = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);
