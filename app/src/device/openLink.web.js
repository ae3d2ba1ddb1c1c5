// expo-linking would leave the app for the link.
export const openLink = (url) =>
  window.open(url, url.startsWith("http") ? "_blank" : "_self", "noopener");
