import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, test } from "node:test";
import { createClient } from "../../../test/support/client.js";
import { readMail } from "../../../test/support/mail.js";
import { startTestServer } from "../../../test/support/server.js";
import accounts from "../../src/accounts/index.js";

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const statusOf = async (client) => (await client.get("/me")).status;

const askToMove = async (client, email = `${randomUUID()}@example.com`) => {
  assert.equal((await client.post("/me/email-code", { email })).status, 204);
  return { email, code: readMail(server.mails, email).code };
};

const askToSignIn = async (email) => {
  await server.guest.post("/auth/magic-link", { email });
  return { email, code: readMail(server.mails, email).code };
};

test("signing out ends that session, renewed tokens included, and no other", async () => {
  const phone = await server.signIn();
  const tablet = await server.clientFor(phone.user);
  const renewed = createClient(
    server.http,
    (await phone.post("/auth/renew")).body.token,
  );
  await phone.post("/auth/sign-out");
  assert.equal((await phone.get("/me")).body.code, "session_ended");
  assert.deepEqual(
    await Promise.all([phone, renewed, tablet].map(statusOf)),
    [401, 401, 200],
  );
});

test("a session lasts 60 days from its last renewal", async () => {
  const first = await server.signIn();
  server.clock.advance({ days: 59 });
  const renewed = createClient(
    server.http,
    (await first.post("/auth/renew")).body.token,
  );
  server.clock.advance({ days: 59 });
  await server.runScheduled("forgetLapsedSecrets");
  assert.deepEqual(
    [await statusOf(first), await statusOf(renewed)],
    [401, 200],
  );
  server.clock.advance({ days: 2 });
  assert.equal(await statusOf(renewed), 401);
});

test("a token with another's contents is refused", async () => {
  const [header, , signature] = (await server.signIn()).token.split(".");
  const [, contents] = (await server.signIn()).token.split(".");
  assert.equal(
    await statusOf(
      createClient(server.http, [header, contents, signature].join(".")),
    ),
    401,
  );
});

test("grant-editor counts on the next request, and works before the first sign-in", async () => {
  const { input, run } = accounts.commands["grant-editor"];
  const grant = (email) =>
    run(server.context, input.parse({ email }), () => {});
  const diner = await server.signIn();
  await grant(diner.user.email.toUpperCase());
  assert.equal((await diner.get("/me")).body.role, "editor");

  await grant("first@example.com");
  const { body } = await server.guest.post(
    "/auth/token",
    await askToSignIn("first@example.com"),
  );
  assert.equal(body.user.role, "editor");
});

test("a user can change their name, and nothing beside it", async () => {
  const diner = await server.signIn();
  const { body } = await diner.patch("/me", {
    displayName: "  Nora \n K. ",
    role: "editor",
    email: "x@example.com",
  });
  assert.deepEqual(
    [body.displayName, body.role, body.email],
    ["Nora K.", "diner", diner.user.email],
  );
});

test("a new address counts once its code is typed, and the old one is told", async () => {
  const phone = await server.signIn();
  const tablet = await server.clientFor(phone.user);
  const move = await askToMove(phone);
  assert.equal((await phone.get("/me")).body.email, phone.user.email);
  assert.equal((await phone.put("/me/email", move)).body.email, move.email);
  assert.equal(server.mails.at(-1).to, phone.user.email);
  assert.deepEqual([await statusOf(phone), await statusOf(tablet)], [200, 401]);
});

test("a code for a new address serves only that account, and signs nobody in", async () => {
  const move = await askToMove(await server.signIn());
  const other = await server.signIn();
  assert.equal((await other.put("/me/email", move)).status, 400);
  assert.equal((await server.guest.post("/auth/token", move)).status, 400);
});

test("that an address is taken shows only after its code", async () => {
  const [diner, other] = [await server.signIn(), await server.signIn()];
  const move = await askToMove(diner, other.user.email);
  assert.equal((await diner.put("/me/email", move)).body.code, "address_taken");
});

test("preferences start empty, belong to one account and come along at sign-in", async () => {
  const [diner, other] = [await server.signIn(), await server.signIn()];
  const chosen = {
    tags: ["vegan"],
    cuisines: ["pizza"],
    budget: 2,
    radiusKm: 3.5,
  };
  await diner.put("/preferences", { ...chosen, tags: ["vegan", "vegan"] });
  for (const wrong of [{ tags: ["keto"] }, { budget: 5 }, { radiusKm: 0.1 }]) {
    assert.equal((await diner.put("/preferences", wrong)).status, 400);
  }
  assert.deepEqual((await diner.get("/preferences")).body, chosen);
  assert.deepEqual((await other.get("/preferences")).body, {
    tags: [],
    cuisines: [],
    budget: null,
    radiusKm: 2,
  });

  const atSignIn = async ({ user }) =>
    (await server.guest.post("/auth/token", await askToSignIn(user.email))).body
      .preferences;
  assert.deepEqual(
    [await atSignIn(diner), await atSignIn(other)],
    [chosen, null],
  );
});
