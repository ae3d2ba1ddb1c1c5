// Redraws the app's icons from its mark: node dev/drawIcons.js
import { fileURLToPath } from "node:url";
import sharp from "sharp";

const asset = (name) =>
  fileURLToPath(new URL(`../app/src/assets/${name}`, import.meta.url));

const ground = (fill, radius) =>
  Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">
    <linearGradient id="brand" x2="1" y2="1"><stop stop-color="#4353D9"/><stop offset="1" stop-color="#0F76B8"/></linearGradient>
    <rect width="1024" height="1024" rx="${radius}" fill="${fill}"/></svg>`);

const draw = async (
  name,
  { markWidth, fill = "url(#brand)", radius = 0, width = 1024 },
) => {
  const mark = await sharp(asset("mark.svg")).resize(markWidth).toBuffer();
  const icon = await sharp(ground(fill, radius))
    .composite([{ input: mark }])
    .toBuffer();
  await sharp(icon)
    .resize(width)
    .png({ compressionLevel: 9 })
    .toFile(asset(name));
};

await draw("icon.png", { markWidth: 700 });
await draw("favicon.png", { markWidth: 800, radius: 220, width: 96 });
await draw("adaptive-icon.png", { markWidth: 500, fill: "none" });
await draw("mark.png", { markWidth: 1024, fill: "none", width: 512 });
