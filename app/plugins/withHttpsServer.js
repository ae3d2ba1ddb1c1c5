const { withAndroidManifest, withInfoPlist } = require("expo/config-plugins");

const check = (config) => {
  if (config.extra.serverUrl?.startsWith("https://")) return config;
  throw new Error(
    "Set PUBLIC_URL to the server's https:// address before building for a phone.",
  );
};

/** Stops a native build that could never reach its server. Exports don't run this. */
module.exports = (config) =>
  withInfoPlist(withAndroidManifest(config, check), check);
