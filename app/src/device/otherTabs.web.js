/** Calls back when another tab changes what is stored at `key`. Returns how to stop. */
export const watchOtherTabs = (key, onChange) => {
  const notice = (change) => change.key === key && onChange();
  window.addEventListener("storage", notice);
  return () => window.removeEventListener("storage", notice);
};
