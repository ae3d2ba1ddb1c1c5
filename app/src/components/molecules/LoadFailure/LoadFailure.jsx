import Notice from "../Notice/Notice";

/** Says that `what`, one part of a screen, didn't load, and offers to repeat its `query`. */
const LoadFailure = ({ what, query }) => (
  <Notice
    icon="cloud-offline-outline"
    text={`${what} didn't load.`}
    action={{ title: "Try again", onPress: () => query.refetch() }}
  />
);

export default LoadFailure;
