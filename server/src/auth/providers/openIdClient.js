import { email as emailRule } from "@morselway/rules/accounts/user";
import { createRemoteJWKSet, jwtVerify } from "jose";

const TIMEOUT_MS = 5000;

const isVerified = (claims) => [true, "true"].includes(claims.email_verified);

/** Speaks OpenID Connect to a provider that apple.js or google.js describes. */
export const openIdClient = (provider) => {
  const { addresses, clientId } = provider;
  const keys = createRemoteJWKSet(new URL(addresses.keys));

  const postForm = async (address, fields) => {
    const answer = await fetch(address, {
      method: "POST",
      body: new URLSearchParams({
        client_id: clientId,
        client_secret: await provider.clientSecret(),
        ...fields,
      }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (!answer.ok) throw new Error(`${address} answered ${answer.status}`);
    return answer;
  };

  return {
    authorizeUrl: ({ redirectUri, state, nonce }) =>
      `${addresses.authorize}?${new URLSearchParams({
        ...provider.authorizeWith,
        client_id: clientId,
        redirect_uri: redirectUri,
        response_type: "code",
        state,
        nonce,
      })}`,

    /** A refresh token is passed on only where deleting the account must revoke it. */
    exchange: async ({ redirectUri, code }) => {
      const answer = await postForm(addresses.token, {
        grant_type: "authorization_code",
        redirect_uri: redirectUri,
        code,
      });
      const tokens = await answer.json();
      return {
        idToken: tokens.id_token,
        refreshToken: addresses.revoke && tokens.refresh_token,
      };
    },

    verify: async (idToken, currentDate) => {
      const { payload: claims } = await jwtVerify(idToken, keys, {
        algorithms: ["RS256"],
        issuer: addresses.issuers,
        audience: clientId,
        requiredClaims: ["exp", "sub", "nonce"],
        currentDate,
      });
      const email = emailRule.safeParse(claims.email).data;
      const isOwn =
        email && isVerified(claims) && provider.vouchesFor(email, claims);
      return {
        subject: claims.sub,
        nonce: claims.nonce,
        verifiedEmail: isOwn ? email : null,
      };
    },

    revoke: (token) =>
      postForm(addresses.revoke, { token, token_type_hint: "refresh_token" }),
  };
};
