const { config } = require("dotenv");
const withHttpsServer = require("./plugins/withHttpsServer");
const withoutBackgroundFetch = require("./plugins/withoutBackgroundFetch");
const withRoomToStore = require("./plugins/withRoomToStore");

config({ path: `${__dirname}/../.env`, quiet: true });
const { PUBLIC_URL, ANDROID_MAPS_KEY, ANDROID_PACKAGE, IOS_APP_ID } =
  process.env;

const BRAND = "#4353D9";
const DEFAULT_ID = "com.morselway.app";
const LINKED_PATHS = ["/venue/", "/route/", "/sign-in"];
const CAMERA_USE =
  "Morselway uses the camera to photograph receipts and to scan member cards.";

const asset = (name) => `../app/src/assets/${name}`;
const server = PUBLIC_URL ? new URL(PUBLIC_URL) : null;
// Phones open only HTTPS links in an app.
const linkedHosts = server?.protocol === "https:" ? [server.hostname] : [];

module.exports = {
  name: "Morselway",
  slug: "morselway",
  version: "1.0.0",
  scheme: "morselway",
  icon: asset("icon.png"),
  // A phone on its side has no room between the header and the keyboard. iPads still turn.
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: IOS_APP_ID?.replace(/^\w+\./, "") || DEFAULT_ID,
    supportsTablet: true,
    associatedDomains: linkedHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: ANDROID_PACKAGE || DEFAULT_ID,
    adaptiveIcon: {
      foregroundImage: asset("adaptive-icon.png"),
      monochromeImage: asset("adaptive-icon.png"),
      backgroundColor: BRAND,
    },
    // WRITE_EXTERNAL_STORAGE stays: the camera needs it up to Android 9.
    blockedPermissions: [
      "READ_EXTERNAL_STORAGE",
      "RECORD_AUDIO",
      "SYSTEM_ALERT_WINDOW",
      "WRITE_SETTINGS",
    ].map((name) => `android.permission.${name}`),
    intentFilters: linkedHosts.map((host) => ({
      action: "VIEW",
      autoVerify: true,
      category: ["BROWSABLE", "DEFAULT"],
      data: LINKED_PATHS.map((pathPrefix) => ({
        scheme: "https",
        host,
        pathPrefix,
      })),
    })),
  },
  web: { output: "single", favicon: asset("favicon.png"), themeColor: BRAND },
  plugins: [
    [
      "expo-splash-screen",
      { image: asset("mark.png"), imageWidth: 120, backgroundColor: BRAND },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Morselway uses your location to find places to eat near you.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-camera",
      {
        cameraPermission: CAMERA_USE,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: CAMERA_USE,
        photosPermission:
          "Morselway opens your photos so that you can pick a receipt.",
        microphonePermission: false,
      },
    ],
    ["expo-notifications", { icon: asset("mark.png"), color: BRAND }],
    ["expo-secure-store", { faceIDPermission: false }],
    ["react-native-maps", { androidGoogleMapsApiKey: ANDROID_MAPS_KEY }],
    "expo-background-task",
    "expo-web-browser",
    withHttpsServer,
    withoutBackgroundFetch,
    withRoomToStore,
  ],
  extra: {
    serverUrl: server?.origin,
    hasAndroidMapsKey: Boolean(ANDROID_MAPS_KEY),
  },
};
