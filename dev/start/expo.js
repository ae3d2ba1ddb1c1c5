import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { createInterface } from "node:readline";
import { SetupError } from "@morselway/server/errors";

const EXPO_CLI = createRequire(import.meta.url).resolve("expo/bin/cli");
const READY_LINE = /Waiting on http/;

/** Serves the app's dev entry. The promises `ready` and `finished` reject if Expo fails. */
export const startExpo = ({ phone, publicHost, port, serverUrl }) => {
  const expo = spawn(
    process.execPath,
    [EXPO_CLI, "start", phone ? "--lan" : "--localhost", "--port", port],
    {
      cwd: new URL("..", import.meta.url),
      stdio: ["ignore", "pipe", "inherit"],
      env: {
        ...process.env,
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        // Otherwise it downloads DevTools and probes the local network.
        EXPO_UNSTABLE_HEADLESS: "1",
        REACT_NATIVE_PACKAGER_HOSTNAME: publicHost,
        PUBLIC_URL: serverUrl,
      },
    },
  );
  const exited = once(expo, "exit");
  const finished = exited.then(([code]) => {
    if (code && !expo.killed)
      throw new SetupError("Expo stopped. Its messages above say why.");
  });
  const listening = new Promise((resolve) =>
    createInterface(expo.stdout).on("line", (line) =>
      READY_LINE.test(line) ? resolve() : console.log(line),
    ),
  );
  return {
    ready: Promise.race([listening, finished]),
    finished,
    close: () => {
      expo.kill();
      return exited;
    },
  };
};
