const { resolver } = require("@morselway/app/metro.config");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
config.resolver.assetExts = resolver.assetExts;
// The web bundle has the server's address compiled in, so another address needs another cache.
config.cacheVersion = `${config.cacheVersion} ${process.env.PUBLIC_URL}`;

module.exports = config;
