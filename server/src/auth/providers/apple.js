import { createPrivateKey } from "node:crypto";
import { SignJWT } from "jose";
import { SetupError } from "../../errors.js";

const ISSUER = "https://appleid.apple.com";

const APPLE = {
  issuers: [ISSUER],
  authorize: `${ISSUER}/auth/authorize`,
  token: `${ISSUER}/auth/token`,
  keys: `${ISSUER}/auth/keys`,
  revoke: `${ISSUER}/auth/revoke`,
};

const readKey = (pem) => {
  try {
    return createPrivateKey(pem.replaceAll("\\n", "\n"));
  } catch {
    throw new SetupError(
      "APPLE_PRIVATE_KEY must be the text of Apple's .p8 file.",
    );
  }
};

export const describeApple = (settings, addresses = APPLE) => {
  const key = readKey(settings.APPLE_PRIVATE_KEY);
  return {
    addresses,
    clientId: settings.APPLE_CLIENT_ID,
    clientSecret: () =>
      new SignJWT()
        .setProtectedHeader({ alg: "ES256", kid: settings.APPLE_KEY_ID })
        .setIssuer(settings.APPLE_TEAM_ID)
        .setSubject(settings.APPLE_CLIENT_ID)
        .setAudience(ISSUER)
        .setIssuedAt()
        .setExpirationTime("5 minutes")
        .sign(key),
    authorizeWith: { scope: "email", response_mode: "form_post" },
    vouchesFor: () => true,
  };
};
