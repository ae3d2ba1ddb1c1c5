import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { readdirSync } from "node:fs";
import { after, before, test } from "node:test";
import { API_BASE } from "@morselway/rules/links";
import { startTestServer } from "../../../test/support/server.js";
import { createCallers } from "./callers.js";

/*
 * Each file in rows/ maps a feature's endpoints to who may call them:
 *   "GET /me": "signedIn"
 *   "DELETE /routes/:id": {allow: "owner", prepare: async ({server, diner}) => ({params, query, body})}
 * A prepared request is a valid one about `diner`'s things, so it must succeed for those allowed.
 */
const ALLOWED = {
  everyone: ["guest", "diner", "otherDiner", "staff", "editor"],
  signedIn: ["diner", "otherDiner", "staff", "editor"],
  owner: ["diner"],
  ownerOrEditor: ["diner", "editor"],
  staff: ["staff"],
  editor: ["editor"],
};

const ROWS = new URL("rows/", import.meta.url);
const table = {};
for (const file of readdirSync(ROWS)) {
  Object.assign(table, (await import(new URL(file, ROWS))).default);
}

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const callAs = async (role, endpoint, prepare) => {
  // New callers each time, since a call may sign them out or delete them.
  const callers = await createCallers(server);
  const { params, query, body } =
    (await prepare?.({ server, ...callers })) ?? {};
  const [method, pattern] = endpoint.split(" ");
  const path = pattern.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent(params?.[name] ?? randomUUID()),
  );
  const answer = await callers[role].call(method, path, {
    query,
    payload: body,
  });
  return answer.status;
};

const verdictOn = (status, isPrepared) => {
  if (status === 401 || status === 403) return "refused";
  if (!isPrepared) return status === 500 ? status : "allowed";
  if (status === 404) return "refused";
  return status < 400 ? "allowed" : status;
};

test("the table lists every endpoint, and nothing else", async () => {
  const { paths } = (await server.guest.get("/openapi.json")).body;
  const served = Object.entries(paths).flatMap(([path, methods]) => {
    const pattern = path.replace(API_BASE, "").replace(/\{(\w+)\}/g, ":$1");
    return Object.keys(methods).map(
      (name) => `${name.toUpperCase()} ${pattern}`,
    );
  });
  assert.deepEqual(
    {
      missing: served.filter((endpoint) => !table[endpoint]),
      gone: Object.keys(table).filter((endpoint) => !served.includes(endpoint)),
    },
    { missing: [], gone: [] },
  );
});

for (const [endpoint, row] of Object.entries(table)) {
  const { allow = row, prepare } = row;
  test(`${endpoint} is for ${allow}`, async () => {
    const found = {};
    const wanted = {};
    for (const role of ALLOWED.everyone) {
      const status = await callAs(role, endpoint, prepare);
      found[role] = verdictOn(status, Boolean(prepare));
      wanted[role] = ALLOWED[allow].includes(role) ? "allowed" : "refused";
    }
    assert.deepEqual(found, wanted);
  });
}
