import { createHmac, randomBytes } from "node:crypto";

/** A key of its own for each purpose, so that one kind of token never passes for another. */
export const keyFor = (settings, purpose) =>
  createHmac("sha256", settings.JWT_SECRET).update(purpose).digest();

/** Keyed, so that a copy of the database is not enough to try all six-digit codes. */
export const hashSecret = (settings, secret) =>
  createHmac("sha256", keyFor(settings, "stored secret"))
    .update(secret)
    .digest();

export const randomToken = () => randomBytes(24).toString("hex");
