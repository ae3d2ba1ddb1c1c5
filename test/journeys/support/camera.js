import { rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import sharp from "sharp";
import { launchOptions } from "../../support/chromium.js";

const FILM = join(tmpdir(), `morselway-camera-${process.pid}.mjpeg`);

export const launchWithCamera = {
  ...launchOptions,
  args: [
    ...launchOptions.args,
    "--use-fake-device-for-media-stream",
    `--use-file-for-fake-video-capture=${FILM}`,
  ],
};

/** The next camera to start sees this part of a page. */
export const holdUpToCamera = async (locator) =>
  sharp(await locator.screenshot())
    .rotate(7, { background: "#333" })
    .resize(640, 480, { fit: "contain", background: "#333" })
    .jpeg()
    .toFile(FILM);

export const clearCamera = () => rm(FILM, { force: true });
