import assert from "node:assert/strict";
import { after, test } from "node:test";
import {
  startTestServer,
  TEST_SETTINGS,
} from "../../../test/support/server.js";
import { readSettings } from "../../src/settings.js";
import { refund, spend, trySpend } from "../../src/system/rateLimit.js";

const logLines = [];
const server = await startTestServer({
  settings: { LOG_LEVEL: "info", MAPBOX_TOKEN: "pk.public" },
  services: { logDestination: { write: (line) => logLines.push(line) } },
});
after(server.close);

test("health answers, and the log holds its pattern but not its query", async () => {
  const { status } = await server.guest.get("/health", { lat: "50.77534" });
  assert.equal(status, 200);
  assert.match(logLines.join(), /"route":"\/api\/v1\/health"/);
  assert.doesNotMatch(logLines.join(), /50\.77534/);
});

test("an unknown or broken address gets a code and a message", async () => {
  assert.equal((await server.guest.get("/nowhere")).body.code, "not_found");
  assert.deepEqual(Object.keys((await server.guest.get("/%E0%A4%A")).body), [
    "code",
    "message",
  ]);
});

test("the app learns the map's tiles and their credit", async () => {
  const { mapTiles } = (await server.guest.get("/config")).body;
  assert.match(
    mapTiles.light,
    /^https:\/\/api\.mapbox\.com\/.+access_token=pk\.public$/,
  );
  assert.equal(mapTiles.credits.length, 3);
});

test("the OpenAPI description says who may call each endpoint", async () => {
  const { body } = await server.guest.get("/openapi.json");
  assert.equal(body.paths["/api/v1/health"].get["x-access"], "guest");
});

test("missing and unsafe settings are all named at once", () => {
  const environment = {
    ...TEST_SETTINGS,
    JWT_SECRET: " ",
    MAPBOX_TOKEN: "sk.secret",
  };
  assert.throws(
    () => readSettings(environment),
    /DATABASE_URL is missing.*JWT_SECRET is missing.*MAPBOX_TOKEN: must be a public/s,
  );
});

test("a rate limit holds under simultaneous uses, takes refunds and lapses", async () => {
  const { context, clock } = server;
  const limit = {
    name: "tries",
    max: 3,
    seconds: 600,
    message: "Wait a little.",
  };
  const allowed = await Promise.all(
    Array.from({ length: 12 }, () => trySpend(context, limit, "ana")),
  );
  assert.equal(allowed.filter(Boolean).length, 3);
  await assert.rejects(spend(context, limit, "ana"), {
    status: 429,
    message: "Wait a little.",
  });
  assert.ok(await trySpend(context, limit, "ben"));

  await refund(context, limit, "ana");
  assert.ok(await trySpend(context, limit, "ana"));
  assert.ok(!(await trySpend(context, limit, "ana")));

  clock.advance({ seconds: 600 });
  assert.ok(await trySpend(context, limit, "ana"));
});
