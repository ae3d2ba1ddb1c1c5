import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** Offers `text` to other apps as a file. */
export const shareFile = async ({ name, mimeType, text }) => {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
};
