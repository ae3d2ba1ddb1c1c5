import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test } from "node:test";
import { fileURLToPath } from "node:url";
import { listExtracts } from "@morselway/server/streets/dataFolder";
import { createTestDatabase } from "../../test/support/database.js";
import { startTestServer } from "../../test/support/server.js";
import { lanAddress } from "../start/addresses.js";
import { generateTown } from "../town/generateTown.js";
import { TOWN } from "../town/town.js";

const RUN = fileURLToPath(new URL("../run.js", import.meta.url));

const makeFolder = async (t) => {
  const folder = await mkdtemp(join(tmpdir(), "morselway-"));
  t.after(() => rm(folder, { recursive: true }));
  return folder;
};

/** Runs the command, away from any .env, until it is ready or has ended. */
const runDev = async (t, { DATABASE_URL }, ...options) => {
  const dataDir = await makeFolder(t);
  const child = spawn(process.execPath, [RUN, "--server-only", ...options], {
    cwd: dataDir,
    env: { ...process.env, DATABASE_URL, DATA_DIR: dataDir, PORT: "" },
  });
  t.after(() => child.kill());
  const exitCode = once(child, "close").then(([code]) => code);
  let output = "";
  await new Promise((resolve) => {
    exitCode.then(resolve);
    for (const stream of [child.stdout, child.stderr]) {
      stream.on("data", (text) => {
        output += text;
        if (output.includes("Ctrl-C stops")) resolve();
      });
    }
  });
  const api = output.match(/API +(\S+)/)?.[1];
  return {
    api,
    output,
    exitCode,
    dataDir,
    get: async (path) =>
      (await fetch(`${api}${path}?${new URLSearchParams(TOWN.centre)}`)).json(),
    interrupt: () => {
      child.kill("SIGINT");
      return exitCode;
    },
  };
};

test("creates and seeds its database once, steps aside for a running copy, and stops on Ctrl-C", async (t) => {
  const { address: DATABASE_URL, drop } = await createTestDatabase();
  await drop();
  t.after(drop);

  const together = await Promise.all([
    runDev(t, { DATABASE_URL }),
    runDev(t, { DATABASE_URL }),
  ]);
  const [first, rival] = together[0].api ? together : together.toReversed();
  assert.match(first.output, /Building[^]+editor@morselway\.test/);
  assert.match(rival.output, /already running/);

  assert.equal(
    (await first.get("/venues/count")).count,
    generateTown().venues.length,
  );
  const casaVerde = (await first.get("/venues")).venues.find(
    ({ name }) => name === "Casa Verde",
  );
  assert.deepEqual(
    [casaVerde.externalSource, casaVerde.district],
    ["Demo Maps", "Old Harbour"],
  );
  assert.equal(
    (await fetch(new URL(casaVerde.photoRefs[0], first.api))).status,
    200,
  );
  assert.equal(await first.interrupt(), 0);

  const again = await runDev(t, { DATABASE_URL });
  assert.doesNotMatch(again.output, /Building/);
  assert.equal(
    (await again.get(`/venues/${casaVerde.id}`)).verifiedCount,
    casaVerde.verifiedCount,
  );
  assert.equal((await listExtracts(again.dataDir)).length, 1);
  assert.equal(await again.interrupt(), 0);
});

test("keeps the town and test logins out of a database with real accounts", async (t) => {
  const server = await startTestServer();
  t.after(server.close);
  await server.signIn();
  const { output, exitCode } = await runDev(t, server.settings);
  assert.match(output, /accounts of its own/);
  assert.equal(await exitCode, 1);
  assert.equal(await server.db.run("select from venues"), 0);
});

test("a database that is away, or a wrong option, gives advice and no stack", async (t) => {
  const settings = {
    DATABASE_URL: `postgresql:///dev?host=${await makeFolder(t)}`,
  };
  assert.match(
    (await runDev(t, settings)).output,
    /^PostgreSQL doesn't answer/,
  );
  assert.match(
    (await runDev(t, settings, "--fone")).output,
    /^Unknown option.*\nUsage/,
  );
});

test("a phone is given the Wi-Fi address, not loopback's or Docker's", () => {
  const at = (address, internal = false) => [
    { family: "IPv4", address, internal },
  ];
  const offline = { lo: at("127.0.0.1", true), docker0: at("172.17.0.1") };
  assert.equal(
    lanAddress({ ...offline, wlan0: at("192.168.1.20") }),
    "192.168.1.20",
  );
  assert.throws(() => lanAddress(offline), /on no network/);
});
