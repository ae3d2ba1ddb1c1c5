import secrets from "./secrets";

export const vaultAt = (key) => ({
  key,
  // After a backup is restored, Android can't decrypt what it kept.
  read: () =>
    secrets
      .getItem(key)
      .then(JSON.parse)
      .catch(() => null),
  write: (value) => secrets.setItem(key, JSON.stringify(value)),
  clear: () => secrets.removeItem(key),
});

/** Keeps the session's `{userId, token}`. */
export default vaultAt("morselway.session");
