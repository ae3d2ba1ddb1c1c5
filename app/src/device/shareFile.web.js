/** Downloads `text` as a file. */
export const shareFile = async ({ name, mimeType, text }) => {
  const link = document.createElement("a");
  link.href = `data:${mimeType};charset=utf-8,${encodeURIComponent(text)}`;
  link.download = name;
  link.click();
};
