export const MAX_SCALE = 8;

/** A view is the photo's `scale`, and how far its centre lies from the frame's. */
export const WHOLE = { scale: 1, x: 0, y: 0 };

const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

export const pan = ({ scale, x, y }, frame, by) => {
  const within = (side, offset) => {
    const reach = (side * (scale - 1)) / 2;
    return clamp(offset, -reach, reach);
  };
  return {
    scale,
    x: within(frame.width, x + by.x),
    y: within(frame.height, y + by.y),
  };
};

/** Zooms so that what lies under `focus`, a point in the frame, stays there. */
export const zoom = (view, frame, factor, focus) => {
  const scale = clamp(view.scale * factor, 1, MAX_SCALE);
  const shift = (fromCentre) => fromCentre * (1 - scale / view.scale);
  return pan({ ...view, scale }, frame, {
    x: shift(focus.x - frame.width / 2 - view.x),
    y: shift(focus.y - frame.height / 2 - view.y),
  });
};
