import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { gzipSync } from "node:zlib";

const APP = fileURLToPath(new URL("..", import.meta.url));
const EXPO = createRequire(import.meta.url).resolve("expo/bin/cli");

export const filesIn = (folder, pattern) =>
  readdirSync(folder, { recursive: true })
    .filter((file) => pattern.test(file))
    .map((file) => join(folder, file));

/** Exports the production app for one platform into `folder`, within app/, and gives its path. */
export const exportApp = (platform, folder, ...flags) => {
  execFileSync(
    process.execPath,
    [EXPO, "export", "--platform", platform, "--output-dir", folder, ...flags],
    {
      cwd: APP,
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
      encoding: "utf8",
      stdio: "pipe",
    },
  );

  const exported = join(APP, folder);
  if (platform === "web") {
    for (const file of filesIn(exported, /\.(js|css|ttf|wasm)$/)) {
      writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
    }
  }
  return exported;
};
