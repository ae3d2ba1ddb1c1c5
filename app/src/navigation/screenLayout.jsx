import Gate from "./Gate";

/** What a navigator wraps around one screen. */
export const layoutFor = ({ gate }) => {
  const layout = ({ children }) =>
    gate ? <Gate {...gate}>{children}</Gate> : children;
  return layout;
};
