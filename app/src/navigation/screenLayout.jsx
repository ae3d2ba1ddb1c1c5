import Gate from "./Gate";
import ScreenGuard from "./ScreenGuard";

/** What a navigator wraps around one screen. */
export const layoutFor = ({ gate }) => {
  const layout = ({ children }) => (
    <ScreenGuard>
      {gate ? <Gate {...gate}>{children}</Gate> : children}
    </ScreenGuard>
  );
  return layout;
};
