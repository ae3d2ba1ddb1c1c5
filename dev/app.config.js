import app from "@morselway/app/app.config.js";

export default {
  ...app,
  name: "Morselway Dev",
  slug: "morselway-dev",
  // Expo Go brings its own Android maps key.
  extra: { ...app.extra, hasAndroidMapsKey: true },
};
