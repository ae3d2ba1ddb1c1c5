jest.mock("expo-image-picker", () => {
  const giving = (uri) =>
    jest.fn(async () => ({
      canceled: false,
      assets: [{ uri, mimeType: "image/jpeg", fileSize: 900_000 }],
    }));
  return {
    ...jest.requireActual("expo-image-picker"),
    requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
    launchCameraAsync: giving("file:///cache/taken.jpg"),
    launchImageLibraryAsync: giving("file:///cache/chosen.jpg"),
  };
});
