jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: {
    executionEnvironment: "bare",
    expoConfig: { scheme: "morselway", extra: { hasAndroidMapsKey: true } },
  },
}));
