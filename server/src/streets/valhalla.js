import { execFile } from "node:child_process";
import { createRequire } from "node:module";
import { dirname, join } from "node:path";
import { promisify } from "node:util";

const PACKAGE = "@valhallajs/valhallajs";

export const NO_VALHALLA = `Valhalla doesn't run on this machine (${process.platform}, ${process.arch}), so route legs are straight-line estimates. It runs on Linux, WSL and Apple-silicon Macs.`;

/** The library, or null where it has no binary. */
export const loadValhalla = () => import(PACKAGE).catch(() => null);

/** Runs the package's `valhalla` command, as `npx` would. */
export const runValhalla = (args, cwd) => {
  const folder = dirname(createRequire(import.meta.url).resolve(PACKAGE));
  return promisify(execFile)(
    process.execPath,
    [join(folder, "bin", "valhalla-cli.js"), ...args],
    { cwd },
  );
};
