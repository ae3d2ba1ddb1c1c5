/** An http(s) address from what someone typed, which often has no scheme. Null if it is none. */
export const toWebsite = (text = "") => {
  const url = URL.parse(/^https?:\/\//i.test(text) ? text : `https://${text}`);
  return url?.hostname.includes(".") && !url.username ? url.href : null;
};
