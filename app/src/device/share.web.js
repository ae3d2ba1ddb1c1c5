import { showError, showNotice } from "../utils/toast";

export const shareLink = async ({ title, url }) => {
  try {
    if (navigator.share) return await navigator.share({ title, url });
    await navigator.clipboard.writeText(url);
    showNotice("Link copied");
  } catch (error) {
    if (error.name !== "AbortError")
      showError(`This browser can't share. The link is ${url}`);
  }
};
