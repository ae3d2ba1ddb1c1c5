// What the phone's map and the browser's draw alike.

const MIN_SPAN_DEGREES = 0.0006;

export const PATH = { width: 4, dashes: [2, 9] };

export const pinLook = ({ text, tone = "brand", large }, colours) => {
  const diameter = (text ? 32 : 22) + (large ? 10 : 0);
  return { diameter, fill: colours.solid[tone], outline: 3 };
};

export const herePin = (here) => ({
  ...here,
  id: "here",
  title: "You are here",
  tone: "sky",
});

/** The box around `points`. East may pass 180°, so that a box can cross the antimeridian. */
export const boundsOf = (points) => {
  const lats = points.map(({ lat }) => lat);
  const lngs = points.map(
    ({ lng }) => lng + 360 * Math.round((points[0].lng - lng) / 360),
  );
  const widen = (values) => {
    const [low, high] = [Math.min(...values), Math.max(...values)];
    const margin = Math.max(0, MIN_SPAN_DEGREES - (high - low)) / 2;
    return [low - margin, high + margin];
  };
  const [[south, north], [west, east]] = [widen(lats), widen(lngs)];
  return { west, south, east, north };
};
