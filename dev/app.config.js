import app from "@morselway/app/app.config.js";
import withHttpsServer from "@morselway/app/plugins/withHttpsServer.js";

export default {
  ...app,
  name: "Morselway Dev",
  slug: "morselway-dev",
  plugins: app.plugins.filter((plugin) => plugin !== withHttpsServer),
  // Expo Go brings its own Android maps key.
  extra: { ...app.extra, hasAndroidMapsKey: true },
};
