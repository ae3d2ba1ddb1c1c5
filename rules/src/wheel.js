export const WHEEL_SIZE = { min: 3, max: 12 };

const FULL_TURN = 360;
const TURNS_PER_SPIN = 5;
// The pointer stays this share of a slice away from its edges, so the winner is plain to see.
const EDGE = 0.15;

const withinOneTurn = (degrees) =>
  ((degrees % FULL_TURN) + FULL_TURN) % FULL_TURN;

export const sliceDegrees = (count) => FULL_TURN / count;

/** Slices run clockwise from the top, where the pointer is. `rotation` is clockwise, in degrees. */
export const sliceUnderPointer = (rotation, count) =>
  Math.floor(withinOneTurn(-rotation) / sliceDegrees(count));

/** Where a spin from `rotation` comes to rest. Every slice is equally likely. */
export const spinFrom = (rotation, count, random = Math.random) => {
  const slice = Math.floor(random() * count);
  const across = EDGE + random() * (1 - 2 * EDGE);
  const rest = -(slice + across) * sliceDegrees(count);
  return rotation + TURNS_PER_SPIN * FULL_TURN + withinOneTurn(rest - rotation);
};
