import assert from "node:assert/strict";
import { createHash, randomUUID } from "node:crypto";
import { once } from "node:events";
import { after, before, test } from "node:test";
import {
  decodeJwt,
  decodeProtectedHeader,
  generateKeyPair,
  jwtVerify,
  SignJWT,
} from "jose";
import { startIdentityServer } from "../../../test/support/identityServer.js";
import { startTestServer } from "../../../test/support/server.js";
import { openIdentityProviders } from "../../src/auth/providers/setUp.js";

const codeVerifier = "a-verifier-that-only-the-app-knows";
const APP_REQUEST = {
  redirect_uri: "morselway://account/return",
  state: "app-state",
  code_challenge: createHash("sha256").update(codeVerifier).digest("base64url"),
  code_challenge_method: "S256",
};

let identity;
let server;
before(async () => {
  identity = await startIdentityServer();
  server = await startTestServer({ services: identity.services });
});
after(() => Promise.all([server.close(), identity.close()]));

const someone = (claims) => ({
  sub: randomUUID(),
  email: `${randomUUID()}@example.com`,
  email_verified: true,
  hd: "example.com",
  ...claims,
});
const queryOf = (url) => Object.fromEntries(new URL(url).searchParams);
const redeem = (proof) => server.guest.post("/auth/token", proof);

/** Plays the browser, and gives what the app finds in its return address. */
const visit = async (provider, person) => {
  identity.signInAs(person);
  const { location } = (
    await server.guest.get(`/auth/${provider}/start`, APP_REQUEST)
  ).headers;
  const back = new URL(
    (await fetch(location, { redirect: "manual" })).headers.get("location"),
  );
  const asForm = {
    method: "POST",
    url: back.pathname,
    headers: { "content-type": "application/x-www-form-urlencoded" },
    payload: String(back.searchParams),
  };
  const answer = await server.http.inject(
    queryOf(location).response_mode === "form_post" ? asForm : back.href,
  );
  assert.ok(answer.headers.location.startsWith(`${APP_REQUEST.redirect_uri}?`));
  return queryOf(answer.headers.location);
};

const signIn = async (provider, person) =>
  (await redeem({ grant: (await visit(provider, person)).code, codeVerifier }))
    .body;

const idTokenProof = async (claims) => {
  const { nonce } = (await server.guest.post("/auth/nonce")).body;
  const idToken = await identity.issuer.buildToken({
    scopesOrTransform: (header, payload) =>
      Object.assign(
        payload,
        someone({ aud: identity.settings.GOOGLE_CLIENT_ID, nonce, ...claims }),
      ),
  });
  return { provider: "google", idToken, nonce };
};

test("only providers that are set up are offered", async () => {
  assert.deepEqual((await server.guest.get("/config")).body.signInProviders, [
    "apple",
    "google",
  ]);
  assert.deepEqual(openIdentityProviders({}), {});
  assert.throws(
    () => openIdentityProviders({ GOOGLE_CLIENT_ID: "id" }),
    /GOOGLE_CLIENT_SECRET/,
  );
});

for (const provider of ["apple", "google"]) {
  test(`${provider} joins the account at a verified address, and then follows the person`, async () => {
    const { user } = await server.signIn();
    const person = someone({
      email: user.email.toUpperCase(),
      email_verified: "true",
    });
    assert.equal((await signIn(provider, person)).user.id, user.id);
    assert.equal(
      (await signIn(provider, { ...person, email: "moved@example.com" })).user
        .id,
      user.id,
    );
  });
}

test("an address that the provider doesn't vouch for opens no account", async () => {
  const { email } = (await server.signIn()).user;
  for (const [provider, claims] of [
    ["apple", { email_verified: "false" }],
    ["google", { email_verified: false }],
    ["google", { hd: undefined }],
  ]) {
    const { code, error, state } = await visit(
      provider,
      someone({ email, ...claims }),
    );
    assert.deepEqual(
      [code, error, state],
      [undefined, "address_unverified", "app-state"],
    );
  }
});

test("the app's code works once, and only with its verifier", async () => {
  const stolen = await visit("google", someone());
  assert.equal(
    (await redeem({ grant: stolen.code, codeVerifier: "a guess" })).status,
    400,
  );
  const proof = {
    grant: (await visit("google", someone())).code,
    codeVerifier,
  };
  assert.deepEqual(
    [(await redeem(proof)).status, (await redeem(proof)).status],
    [200, 400],
  );
});

test("the browser is sent back only to our own app", async () => {
  const request = {
    ...APP_REQUEST,
    redirect_uri: "https://elsewhere.test/account/return",
  };
  assert.equal(
    (await server.guest.get("/auth/google/start", request)).status,
    400,
  );
});

test("a cancelled visit returns to the app, once", async () => {
  const started = await server.guest.get("/auth/google/start", APP_REQUEST);
  const { state } = queryOf(started.headers.location);
  const cancel = () =>
    server.guest.get("/auth/google/callback", {
      state,
      error: "access_denied",
    });
  assert.equal(
    queryOf((await cancel()).headers.location).error,
    "access_denied",
  );
  assert.match(String((await cancel()).body), /That sign-in has expired/);
});

test("an ID token signs in once", async () => {
  const proof = await idTokenProof();
  assert.equal(
    (await redeem(proof)).body.user.email,
    decodeJwt(proof.idToken).email,
  );
  assert.equal((await redeem(proof)).status, 400);
});

for (const claims of [
  { iss: "https://elsewhere.test" },
  { aud: "another-app" },
  { exp: 1 },
  { nonce: "another" },
]) {
  test(`an ID token with the wrong ${Object.keys(claims)} is refused`, async () => {
    assert.equal(
      (await redeem(await idTokenProof(claims))).body.code,
      "sign_in_failed",
    );
  });
}

test("an ID token signed with another key is refused", async () => {
  const proof = await idTokenProof();
  const idToken = await new SignJWT(decodeJwt(proof.idToken))
    .setProtectedHeader(decodeProtectedHeader(proof.idToken))
    .sign((await generateKeyPair("RS256")).privateKey);
  assert.equal(
    (await redeem({ ...proof, idToken })).body.code,
    "sign_in_failed",
  );
});

test("Apple gets a signed secret, and its token is kept sealed until deletion revokes it", async (t) => {
  const exchanged = once(identity.events, "beforeResponse");
  const { user } = await signIn("apple", someone());
  const [{ body: tokens }, request] = await exchanged;
  await jwtVerify(request.body.client_secret, identity.applePublicKey, {
    issuer: identity.settings.APPLE_TEAM_ID,
    subject: identity.settings.APPLE_CLIENT_ID,
    audience: "https://appleid.apple.com",
  });
  const stored = JSON.stringify(
    await server.db.rows("select * from identities"),
  );
  assert.ok(!stored.includes(tokens.refresh_token));

  const revoke = t.mock.method(
    identity.services.identityProviders.apple,
    "revoke",
  );
  identity.events.once("beforeRevoke", (answer) => (answer.statusCode = 503));
  const client = await server.clientFor(user);
  assert.equal((await client.delete("/me")).status, 204);
  assert.deepEqual(revoke.mock.calls[0].arguments, [tokens.refresh_token]);
  await assert.rejects(revoke.mock.calls[0].result, /answered 503/);
  assert.equal((await client.get("/me")).status, 401);
});
