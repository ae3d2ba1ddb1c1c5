import { createHash } from "node:crypto";
import { PROVIDER_NAMES } from "@morselway/rules/accounts/signIn";
import { API_BASE } from "@morselway/rules/links";
import { Refusal } from "../../errors.js";
import { randomToken } from "../keys.js";
import { linkIdentity } from "./identities.js";
import { issueTicket, takeTicket } from "./tickets.js";

const signInFailed = () =>
  new Refusal(
    400,
    "sign_in_failed",
    "That sign-in didn't go through. Try again, or sign in by e-mail.",
  );

const clientFor = ({ identityProviders }, provider) => {
  if (identityProviders[provider]) return identityProviders[provider];
  throw new Refusal(
    400,
    "provider_not_set_up",
    `Signing in with ${PROVIDER_NAMES[provider]} isn't set up here.`,
  );
};

const callbackOf = ({ settings }, provider) =>
  `${settings.PUBLIC_URL}${API_BASE}/auth/${provider}/callback`;

const refuseAfterLogging = (log) => (err) => {
  log.warn({ err }, "A provider's sign-in failed");
  throw signInFailed();
};

const userForTokens = async (
  context,
  { provider, idToken, refreshToken, nonce },
) => {
  const identity = await clientFor(context, provider)
    .verify(idToken, context.now())
    .catch(refuseAfterLogging(context.log));
  if (identity.nonce !== nonce) throw signInFailed();
  return linkIdentity(context, provider, identity, refreshToken);
};

/** The provider's page. `app` is the app's own request, kept until the provider calls back. */
export const startVisit = async (context, provider, app) => {
  const client = clientFor(context, provider);
  const nonce = randomToken();
  return client.authorizeUrl({
    redirectUri: callbackOf(context, provider),
    state: await issueTicket(context, `${provider} visit`, {
      provider,
      nonce,
      app,
    }),
    nonce,
  });
};

export const takeVisit = (context, provider, state) =>
  takeTicket(context, `${provider} visit`, state);

/** Trades the provider's code for one of ours, which only the app that began the visit can redeem. */
export const finishVisit = async (context, { provider, nonce, app }, code) => {
  const tokens = await clientFor(context, provider)
    .exchange({ redirectUri: callbackOf(context, provider), code })
    .catch(refuseAfterLogging(context.log));
  const user = await userForTokens(context, { provider, nonce, ...tokens });
  return issueTicket(context, "grant", {
    userId: user.id,
    challenge: app.code_challenge,
  });
};

export const redeemGrant = async (context, { grant, codeVerifier }) => {
  const ticket = await takeTicket(context, "grant", grant);
  const challenge = createHash("sha256")
    .update(codeVerifier)
    .digest("base64url");
  if (ticket?.challenge !== challenge) throw signInFailed();
  return context.db.row("select * from users where id = $1", [ticket.userId]);
};

export const issueNonce = (context) => issueTicket(context, "nonce");

/** For a client that gets the ID token itself. Our one-use nonce keeps it from being replayed. */
export const redeemIdToken = async (context, proof) => {
  if (!(await takeTicket(context, "nonce", proof.nonce))) throw signInFailed();
  return userForTokens(context, proof);
};
