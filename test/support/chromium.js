import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const onPath = ["chromium", "chromium-browser", "google-chrome"].flatMap(
  (name) =>
    process.env.PATH.split(delimiter).map((folder) => join(folder, name)),
);

const executablePath = process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
if (!executablePath)
  throw new Error("Chromium isn't on PATH. Install it, or set CHROMIUM_PATH.");

export const launchOptions = {
  executablePath,
  args: [
    "--disable-background-networking",
    "--disable-component-update",
    "--disable-sync",
    "--disable-gpu",
  ],
};
