import { generateKeyPairSync } from "node:crypto";
import { openIdentityProviders } from "@morselway/server/auth/providers/setUp";
import { OAuth2Server } from "oauth2-mock-server";

/** A local OpenID Connect server in the place of both Apple and Google. */
export const startIdentityServer = async () => {
  const server = new OAuth2Server();
  await server.issuer.keys.generate("RS256");
  await server.start(0, "127.0.0.1");
  const url = `http://127.0.0.1:${server.address().port}`;
  server.issuer.url = url;

  const appleKeys = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const settings = {
    APPLE_CLIENT_ID: "test.morselway.web",
    APPLE_TEAM_ID: "TEAM123456",
    APPLE_KEY_ID: "KEY1234567",
    APPLE_PRIVATE_KEY: appleKeys.privateKey.export({
      type: "pkcs8",
      format: "pem",
    }),
    GOOGLE_CLIENT_ID: "morselway-client",
    GOOGLE_CLIENT_SECRET: "morselway-client-secret",
  };
  const google = {
    issuers: [url],
    authorize: `${url}/authorize`,
    token: `${url}/token`,
    keys: `${url}/jwks`,
  };
  const apple = { ...google, revoke: `${url}/revoke` };

  let person;
  server.service.on("beforeTokenSigning", ({ payload }) =>
    Object.assign(payload, person),
  );

  return {
    issuer: server.issuer,
    events: server.service,
    settings,
    applePublicKey: appleKeys.publicKey,
    services: {
      identityProviders: openIdentityProviders(settings, { apple, google }),
    },
    /** The claims of whoever visits the provider from now on. */
    signInAs: (claims) => (person = claims),
    close: () => server.stop(),
  };
};
