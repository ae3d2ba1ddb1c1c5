import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { after, test } from "node:test";
import { startMailbox } from "../../../dev/mailbox/startMailbox.js";
import { freePort } from "../../../test/support/freePort.js";
import {
  startTestServer,
  TEST_SETTINGS,
} from "../../../test/support/server.js";
import { MAIL_LIMITS } from "../../src/auth/limits.js";
import { ENTRY, startProcess } from "./productionProcess.js";

const server = await startTestServer();
after(server.close);

const failureWith = (env) => {
  const { status, stderr } = spawnSync(process.execPath, [ENTRY], {
    cwd: server.settings.DATA_DIR,
    env,
    encoding: "utf8",
  });
  assert.equal(status, 1);
  assert.doesNotMatch(stderr, /^\s+at /m);
  return stderr;
};

test("without its secrets the server refuses to start, and names them", () => {
  const message = failureWith({});
  for (const name of [
    "DATABASE_URL",
    "PUBLIC_URL",
    "JWT_SECRET",
    "SMTP_URL",
    "MAIL_FROM",
  ]) {
    assert.match(message, new RegExp(`${name} is missing`));
  }
});

test("an unreachable database gives one message with a line to paste, and no password", async () => {
  const DATABASE_URL = `postgresql://ana:hunter2@127.0.0.1:${await freePort()}/morselway`;
  const message = failureWith({ ...TEST_SETTINGS, DATABASE_URL });
  assert.match(
    message,
    /^PostgreSQL doesn't answer at 127.0.0.1.+\n {2}sudo service postgresql start\n$/,
  );
  assert.doesNotMatch(message, /hunter2/);
});

test("a password that breaks the address is explained, and not printed", () => {
  const DATABASE_URL = "postgresql://ana:hunter/2@127.0.0.1/morselway";
  const message = failureWith({ ...TEST_SETTINGS, DATABASE_URL });
  assert.match(message, /DATABASE_URL: must have its password percent-encoded/);
  assert.doesNotMatch(message, /hunter/);
});

test("behind a proxy, a client's limit holds across processes and spares other clients", async (t) => {
  const mailbox = await startMailbox();
  const settings = { ...mailbox.settings, TRUSTED_PROXIES: "127.0.0.1" };
  const processes = await Promise.all([
    startProcess(server, settings),
    startProcess(server, settings),
  ]);
  t.after(() =>
    Promise.all([...processes.map(({ stop }) => stop()), mailbox.close()]),
  );

  // What a client puts before the proxy's own entry must not count.
  const ask = async (turn, client) => {
    const headers = { "x-forwarded-for": `198.51.100.${turn}, ${client}` };
    return (
      await processes[turn % 2].call("POST", "/auth/magic-link", {
        headers,
        body: { email: `guest${turn}@example.com` },
      })
    ).status;
  };
  const { max } = MAIL_LIMITS.client;
  const statuses = await Promise.all(
    Array.from({ length: max + 4 }, (_, turn) => ask(turn, "203.0.113.7")),
  );
  assert.deepEqual(statuses.toSorted(), [
    ...Array(max).fill(200),
    429,
    429,
    429,
    429,
  ]);
  assert.equal(await ask(99, "203.0.113.8"), 200);
});
