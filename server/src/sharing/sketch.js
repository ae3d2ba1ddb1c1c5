import { toRadians } from "@morselway/rules/geo";
import { legPoints } from "@morselway/rules/routes/legs";
import { html } from "../http/markup.js";

const MARGIN = 26;

/** A function that places a point in a box, so that all of `points` fit with north up. */
const fitInto = ({ width, height }, points) => {
  const [origin] = points;
  const flatten = ({ lat, lng }) => [
    // The short way round, for a route across the antimeridian.
    (((lng - origin.lng + 540) % 360) - 180) * Math.cos(toRadians(origin.lat)),
    origin.lat - lat,
  ];
  const axes = [width, height].map((size, axis) => {
    const values = points
      .map((point) => flatten(point)[axis])
      .sort((one, other) => one - other);
    return {
      size,
      span: values.at(-1) - values[0],
      middle: (values[0] + values.at(-1)) / 2,
    };
  });
  const scale = Math.min(
    ...axes.map(({ size, span }) => (size - 2 * MARGIN) / Math.max(span, 1e-4)),
  );
  return (point) =>
    flatten(point).map((value, axis) =>
      (axes[axis].size / 2 + (value - axes[axis].middle) * scale).toFixed(1),
    );
};

const drawLeg = (leg, place) =>
  html`<polyline
    points="${legPoints(leg).map(place).join(" ")}"
    stroke-dasharray="${leg.estimated ? "1 7" : "none"}"
  />`;

const drawStop = ({ venue, order, problem }, place) => html`
  <g transform="translate(${place(venue).join(" ")})">
    <circle
      r="12"
      fill="${problem ? "#9a5b00" : "#4353d9"}"
      stroke="#fff"
      stroke-width="2"
    />
    <text y="4.3" fill="#fff">${order + 1}</text>
  </g>
`;

/** A route's path and numbered stops as SVG. It carries its own colours, to stand alone as a picture. */
export const drawSketch = (stops, box) => {
  const legs = stops.flatMap(({ leg }) => leg ?? []);
  const place = fitInto(box, [
    ...stops.map(({ venue }) => venue),
    ...legs.flatMap(legPoints),
  ]);
  return html`<svg
    xmlns="http://www.w3.org/2000/svg"
    class="sketch"
    viewBox="0 0 ${box.width} ${box.height}"
    role="img"
    aria-label="A sketch of the path between the stops"
  >
    <g
      class="path"
      fill="none"
      stroke="#4353d9"
      stroke-width="3.5"
      stroke-linecap="round"
      stroke-linejoin="round"
    >
      ${legs.map((leg) => drawLeg(leg, place))}
    </g>
    <g
      font-family="system-ui, sans-serif"
      font-size="12"
      font-weight="700"
      text-anchor="middle"
    >
      ${stops.map((stop) => drawStop(stop, place))}
    </g>
  </svg>`;
};

/** The sketch as a 1200 × 630 PNG, since link previews take no SVG. */
export const drawPreview = async (stops) => {
  const { default: sharp } = await import("sharp");
  const sketch = String(drawSketch(stops, { width: 400, height: 210 }));
  return sharp(Buffer.from(sketch))
    .resize(1200)
    .flatten({ background: "#eceefd" })
    .png()
    .toBuffer();
};
