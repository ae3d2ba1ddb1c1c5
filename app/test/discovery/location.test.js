import * as Location from "expo-location";
import location from "../../src/device/location";

jest.mock("expo-location", () => ({
  Accuracy: {},
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

test("a recent position spares the wait for a new one", async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue({
    coords: { latitude: 1, longitude: 2 },
  });
  expect(await location.findPosition()).toEqual({ lat: 1, lng: 2 });
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test("a fix that never comes is given up", async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const failure = location.findPosition().catch(({ message }) => message);
  await jest.advanceTimersByTimeAsync(12_000);
  expect(await failure).toBe("No position in time");
});

test("a fix that nobody asked for shows no dialog", async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: {} });
  await location.findPosition({ ask: false });
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
  );
});
