import { createHmac } from "node:crypto";

/** A key of its own for each purpose, so that one kind of token never passes for another. */
export const keyFor = (settings, purpose) =>
  createHmac("sha256", settings.JWT_SECRET).update(purpose).digest();
