import CrashGuard from "../components/molecules/CrashGuard/CrashGuard";
import EmptyState from "../components/molecules/EmptyState/EmptyState";
import Screen from "../components/molecules/Screen/Screen";

const apology = (retry) => (
  <Screen title="Morselway">
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title="This screen didn't open"
      text="The fault is ours. The rest of the app still works."
      action={{ title: "Try again", icon: "refresh", onPress: retry }}
    />
  </Screen>
);

/** Keeps one screen's fault from taking the tabs and the back button with it. */
const ScreenGuard = ({ children }) => (
  <CrashGuard fallback={apology}>{children}</CrashGuard>
);

export default ScreenGuard;
