import * as SplashScreen from "expo-splash-screen";
import Stack from "../components/atoms/Stack/Stack";
import CrashGuard from "../components/molecules/CrashGuard/CrashGuard";
import EmptyState from "../components/molecules/EmptyState/EmptyState";
import ThemeProvider, { useTheme } from "../theme/ThemeProvider";

const Apology = ({ onRetry }) => (
  <Stack grow style={{ backgroundColor: useTheme().colours.page }}>
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title="Morselway didn't start"
      text="If this keeps happening, free some space on this device, or restart it."
      action={{ title: "Try again", icon: "refresh", onPress: onRetry }}
    />
  </Stack>
);

const apology = (retry) => (
  <ThemeProvider appearance="system">
    <Apology onRetry={retry} />
  </ThemeProvider>
);

/** Stands around the whole app, so it needs neither the store nor navigation. */
const StartGuard = ({ children }) => (
  <CrashGuard fallback={apology} onError={SplashScreen.hide}>
    {children}
  </CrashGuard>
);

export default StartGuard;
