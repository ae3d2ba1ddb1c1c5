import { createHmac, randomBytes, timingSafeEqual } from "node:crypto";
import {
  CARD_TOKEN_PREFIX,
  looksLikeCardToken,
} from "@morselway/rules/perks/card";
import { keyFor } from "../auth/keys.js";

// A JWT would be three times as long, and its denser QR code slower to scan.
const ID_BYTES = 16;
const TIME_BYTES = 6;
const NONCE_BYTES = 4;
const SIGNATURE_BYTES = 16;

const sign = (settings, claims) =>
  createHmac("sha256", keyFor(settings, "card"))
    .update(claims)
    .digest()
    .subarray(0, SIGNATURE_BYTES);

export const issueCardToken = ({ settings, now }, userId) => {
  const issuedAt = Buffer.alloc(TIME_BYTES);
  issuedAt.writeUIntBE(now().getTime(), 0, TIME_BYTES);
  const claims = Buffer.concat([
    Buffer.from(userId.replaceAll("-", ""), "hex"),
    issuedAt,
    randomBytes(NONCE_BYTES),
  ]);
  const signed = Buffer.concat([claims, sign(settings, claims)]);
  return CARD_TOKEN_PREFIX + signed.toString("base64url");
};

/** `{userId, issuedAt, signature}` of a token that we signed, however old. Null for anything else. */
export const readCardToken = ({ settings }, token) => {
  if (!looksLikeCardToken(token)) return null;
  const bytes = Buffer.from(token.slice(CARD_TOKEN_PREFIX.length), "base64url");
  const claims = bytes.subarray(0, -SIGNATURE_BYTES);
  const signature = bytes.subarray(-SIGNATURE_BYTES);
  if (!timingSafeEqual(signature, sign(settings, claims))) return null;
  return {
    // PostgreSQL reads a UUID without its hyphens.
    userId: claims.toString("hex", 0, ID_BYTES),
    issuedAt: new Date(claims.readUIntBE(ID_BYTES, TIME_BYTES)),
    signature,
  };
};
