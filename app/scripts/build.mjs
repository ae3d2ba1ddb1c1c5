import { readFileSync, rmSync } from "node:fs";
import { exportApp, filesIn } from "./exportApp.mjs";

const asked = process.argv.slice(2);
const platforms = asked.length > 0 ? asked : ["web", "ios", "android"];

// Hermes's compiler has no build for Linux on Arm.
const bytecode =
  process.platform === "linux" && process.arch === "arm64"
    ? ["--no-bytecode"]
    : [];

const checkSources = (platform, sourceMaps) => {
  const ours = sourceMaps
    .flatMap((file) => JSON.parse(readFileSync(file)).sources)
    .filter((source) => !source.includes("node_modules"));
  if (!ours.some((source) => source.endsWith("createApp.jsx"))) {
    throw new Error(`The ${platform} source maps don't list the app's files.`);
  }
  const unshippable = ours.filter((source) =>
    /(^|\/)(dev|test)\//.test(source),
  );
  if (unshippable.length > 0)
    throw new Error(`The ${platform} build holds ${unshippable.join(", ")}.`);
  return ours.length;
};

for (const platform of platforms) {
  console.log(`Exporting for ${platform}…`);
  const sourceMaps = filesIn(
    exportApp(
      platform,
      `dist/${platform}`,
      "--source-maps",
      "external",
      ...bytecode,
    ),
    /\.map$/,
  );
  const count = checkSources(platform, sourceMaps);
  sourceMaps.forEach((file) => rmSync(file));
  console.log(
    `app/dist/${platform}: ${count} source files, none from dev/ or test/`,
  );
}
