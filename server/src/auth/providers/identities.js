import { PROVIDER_NAMES } from "@morselway/rules/accounts/signIn";
import { EncryptJWT, jwtDecrypt } from "jose";
import { findOrCreateUser } from "../../accounts/users.js";
import { Refusal } from "../../errors.js";
import { keyFor } from "../keys.js";

const sealingKey = (settings) => keyFor(settings, "refresh token");

const seal = (settings, token) =>
  new EncryptJWT({ token })
    .setProtectedHeader({ alg: "dir", enc: "A256GCM" })
    .encrypt(sealingKey(settings));

const unseal = async (settings, sealed) =>
  (await jwtDecrypt(sealed, sealingKey(settings))).payload.token;

const userFor = async (context, provider, { subject, verifiedEmail }) => {
  const known = await context.db.row(
    "select users.* from identities join users on users.id = user_id where provider = $1 and subject = $2",
    [provider, subject],
  );
  if (known) return known;
  if (verifiedEmail) return findOrCreateUser(context, verifiedEmail);
  throw new Refusal(
    400,
    "address_unverified",
    `${PROVIDER_NAMES[provider]} can't confirm that address is yours. Sign in by e-mail instead.`,
  );
};

/** The account behind a provider's identity. A new identity joins one only by a verified address. */
export const linkIdentity = async (
  context,
  provider,
  identity,
  refreshToken,
) => {
  const user = await userFor(context, provider, identity);
  await context.db.run(
    `insert into identities (provider, subject, user_id, sealed_refresh_token) values ($1, $2, $3, $4)
     on conflict (provider, subject) do update
       set sealed_refresh_token = coalesce($4, identities.sealed_refresh_token)`,
    [
      provider,
      identity.subject,
      user.id,
      refreshToken && (await seal(context.settings, refreshToken)),
    ],
  );
  return user;
};

/** Apple asks to be told when an account goes. A failure must not keep the account alive. */
export const revokeIdentities = async (
  { db, settings, identityProviders, log },
  userId,
) => {
  const identities = await db.rows(
    "select provider, sealed_refresh_token from identities where user_id = $1 and sealed_refresh_token is not null",
    [userId],
  );
  for (const { provider, sealedRefreshToken } of identities) {
    try {
      await identityProviders[provider].revoke(
        await unseal(settings, sealedRefreshToken),
      );
    } catch (err) {
      log.warn({ err, provider }, "Couldn't revoke a sign-in");
    }
  }
};
