const SHIPPED_UNCOMPILED = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@?expo",
  "@reduxjs",
  "react-redux",
  "immer",
  "supercluster",
  "kdbush",
  "standard-navigation",
];

const onPlatform = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/test/**/*.test.{js,jsx}"],
  setupFilesAfterEnv: ["<rootDir>/test/support/setup.js"],
  transformIgnorePatterns: [
    `/node_modules/(?!${SHIPPED_UNCOMPILED.join("|")})`,
    "/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/",
  ],
  moduleNameMapper: {
    "^react-native-draggable-flatlist$": "react-native-draggable-flatlist/src",
  },
});

module.exports = {
  projects: ["ios", "android"].map(onPlatform),
  // With a cold cache, the first test also compiles much of React Native.
  testTimeout: 180_000,
};
