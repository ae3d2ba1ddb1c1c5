import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import { API_BASE } from "@morselway/rules/links";
import { freePort } from "../../../test/support/freePort.js";
import { TEST_SETTINGS } from "../../../test/support/server.js";
import { eventually } from "./eventually.js";

export const ENTRY = fileURLToPath(new URL("../../index.js", import.meta.url));
export const APPLICATION_NAME = "morselway production entry";

/** The production entry in a process of its own, on a test server's database. */
export const startProcess = async (
  { settings: { DATABASE_URL, DATA_DIR } },
  settings,
) => {
  const PORT = await freePort();
  // Its folder holds no .env.
  const child = spawn(process.execPath, [ENTRY], {
    cwd: DATA_DIR,
    env: {
      ...TEST_SETTINGS,
      PGPASSWORD: process.env.PGPASSWORD,
      PGAPPNAME: APPLICATION_NAME,
      LOG_LEVEL: "silent",
      DATABASE_URL,
      PORT,
      ...settings,
    },
    stdio: "inherit",
  });
  const exited = once(child, "exit");

  const call = async (method, path, { token, body, headers } = {}) => {
    const isJson = body && !(body instanceof FormData);
    const answer = await fetch(`http://127.0.0.1:${PORT}${API_BASE}${path}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { "content-type": "application/json" }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    return {
      status: answer.status,
      body: JSON.parse((await answer.text()) || null),
    };
  };
  const isHealthy = () =>
    call("GET", "/health").then(
      ({ status }) => status === 200,
      () => false,
    );
  const stop = async (signal = "SIGKILL") => {
    child.kill(signal);
    return (await exited)[0];
  };

  await eventually("the server answers", isHealthy);
  return { pid: child.pid, call, isHealthy, stop };
};
