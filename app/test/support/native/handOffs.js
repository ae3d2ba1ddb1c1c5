import { Linking, Share } from "react-native";

beforeEach(() => {
  Linking.openURL.mockResolvedValue(true);
  jest.spyOn(Share, "share").mockResolvedValue({ action: Share.sharedAction });
});
