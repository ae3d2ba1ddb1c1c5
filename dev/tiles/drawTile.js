import { EARTH_RADIUS_METERS } from "@morselway/rules/geo";
import { html as svg } from "@morselway/server/http/markup";
import sharp from "sharp";
import { TILE_POINTS, worldPoints } from "./geometry.js";
import { LAYERS } from "./layers.js";

const PIXELS = 2 * TILE_POINTS;
const MARGIN = 0.15;

const lineWidth = (meters, { z, y }) => {
  const stretch = Math.cosh(Math.PI * (1 - (2 * y) / 2 ** z));
  const toScale =
    (meters * stretch * worldPoints(z)) / (2 * Math.PI * EARTH_RADIUS_METERS);
  // Wider than life from afar, narrower close up.
  return 1.3 * toScale ** 0.8;
};

const layerSvg = ({ colour, meters, hasKerb }, paths, palette, tile) => {
  if (!meters) {
    return paths.map(
      (path) =>
        svg`<path d="${path}" fill="${palette[colour]}" fill-rule="evenodd"/>`,
    );
  }
  const stroke = (paint, width) =>
    svg`<path d="${paths.join("")}" fill="none" stroke="${paint}" stroke-width="${width}"/>`;
  const width = lineWidth(meters, tile);
  return [
    hasKerb && stroke(palette.kerb, width + 1.2),
    stroke(palette[colour], width),
  ];
};

const labelSvg = ({ text, style, angle }, position, palette) => svg`
  <g transform="translate(${position}) rotate(${(angle * 180) / Math.PI})" font-size="${style.size}"
    font-weight="${style.weight}" letter-spacing="${style.spacing ?? 0}">
    <text dy="0.35em" stroke="${palette.land}" stroke-width="2.5" stroke-opacity="0.85">${text}</text>
    <text dy="0.35em" fill="${palette[style.colour]}">${text}</text>
  </g>`;

/** One `{z, x, y}` tile of these maps, as a PNG at twice the density. */
export const drawTile = (maps, tile, palette) => {
  const { z, x, y } = tile;
  const box = [x - MARGIN, y - MARGIN, x + 1 + MARGIN, y + 1 + MARGIN].map(
    (edge) => edge / 2 ** z,
  );
  const onTile = (point) =>
    [x, y]
      .map((corner, axis) =>
        (point[axis] * worldPoints(z) - corner * TILE_POINTS).toFixed(1),
      )
      .join(" ");
  const pathOf = ({ lines }) =>
    lines.map((line) => `M${line.map(onTile).join("L")}`).join("");

  const shapes = maps.flatMap((map) => map.shapesIn(box));
  const layers = LAYERS.filter(({ fromZoom }) => z >= fromZoom).map((layer) =>
    layerSvg(
      layer,
      shapes.filter((shape) => shape.layer === layer).map(pathOf),
      palette,
      tile,
    ),
  );
  const labels = maps
    .flatMap((map) => map.labelsIn(box, z))
    .map((label) => labelSvg(label, onTile(label.point), palette));

  const picture = svg`
    <svg xmlns="http://www.w3.org/2000/svg" width="${PIXELS}" height="${PIXELS}"
      viewBox="0 0 ${TILE_POINTS} ${TILE_POINTS}" stroke-linecap="round" stroke-linejoin="round"
      font-family="Inter, Helvetica, Arial, sans-serif" text-anchor="middle">
      <rect width="100%" height="100%" fill="${palette.land}"/>${layers}${labels}
    </svg>`;
  return sharp(Buffer.from(picture.trim()), { unlimited: true })
    .png({ compressionLevel: 3 })
    .toBuffer();
};
