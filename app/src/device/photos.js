import * as ImagePicker from "expo-image-picker";

const OPTIONS = {
  mediaTypes: ["images"],
  quality: 0.8,
  // Otherwise an iPhone's library hands over HEIC, which the server doesn't take.
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

const toPhoto = ({ canceled, assets }) => {
  if (canceled) return null;
  const [{ uri, mimeType, fileSize }] = assets;
  return { uri, type: mimeType ?? "image/jpeg", bytes: fileSize };
};

export const askForCamera = async () =>
  (await ImagePicker.requestCameraPermissionsAsync()).granted;

/** `{uri, type, bytes}`, or null if the person backs out. */
export const takePhoto = async () =>
  toPhoto(await ImagePicker.launchCameraAsync(OPTIONS));

export const choosePhoto = async () =>
  toPhoto(await ImagePicker.launchImageLibraryAsync(OPTIONS));
