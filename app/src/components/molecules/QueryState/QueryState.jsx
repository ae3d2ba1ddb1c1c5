import { ActivityIndicator } from "react-native";
import { useTheme } from "../../../theme/ThemeProvider";
import EmptyState from "../EmptyState/EmptyState";
import useStyles from "./styles";

const describeFailure = ({ code, status }) => {
  if (code === "offline")
    return { icon: "cloud-offline-outline", title: "No connection" };
  if (status === 404) return { icon: "help-buoy-outline", title: "Not found" };
  return {
    icon: "alert-circle-outline",
    tone: "danger",
    title: "That didn't load",
  };
};

/** What to show while an RTK `query` has no data: a spinner, or its error with a retry. */
const QueryState = ({ query: { error, isFetching, refetch }, children }) => {
  const styles = useStyles();
  const { colours } = useTheme();
  if (!error || isFetching) {
    return (
      <ActivityIndicator
        accessible
        accessibilityLabel="Loading"
        size="large"
        color={colours.brand}
        style={styles.spinner}
      />
    );
  }

  const retry = {
    title: "Try again",
    icon: "refresh",
    variant: "outline",
    onPress: () => refetch(),
  };
  return (
    <EmptyState
      {...describeFailure(error)}
      text={error.message}
      action={error.status === 404 ? null : retry}
    >
      {children}
    </EmptyState>
  );
};

export default QueryState;
