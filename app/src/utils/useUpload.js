import { useState } from "react";
import { hideToast, showError } from "./toast";

/**
 * Follows a `receiptUpload` mutation. `send` says whether it went through and shows why not;
 * `button` holds the props of a Button that shows the progress.
 */
const useUpload = ([upload, { data, isLoading }], title) => {
  const [progress, setProgress] = useState(0);
  const send = async (contents) => {
    // The last try's failure must not stand over this one's success.
    hideToast();
    setProgress(0);
    const { error } = await upload({ ...contents, onProgress: setProgress });
    if (error) showError(error.message);
    return !error;
  };
  const button = {
    title: isLoading ? `Sending… ${Math.round(progress * 100)}%` : title,
    icon: "paper-plane-outline",
    busy: isLoading,
  };
  return { send, sent: data, button };
};

export default useUpload;
