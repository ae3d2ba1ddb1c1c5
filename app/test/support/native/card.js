jest.mock("expo-brightness", () => ({
  getBrightnessAsync: jest.fn(),
  setBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
}));

jest.mock("expo-keep-awake", () => ({
  ...jest.requireActual("expo-keep-awake"),
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

jest.mock("expo-camera", () => {
  const Camera = {
    getCameraPermissionsAsync: jest.fn(),
    requestCameraPermissionsAsync: jest.fn(),
  };
  return {
    Camera,
    CameraView: "CameraView",
    useCameraPermissions: require("expo").createPermissionHook({
      getMethod: Camera.getCameraPermissionsAsync,
      requestMethod: Camera.requestCameraPermissionsAsync,
    }),
  };
});
