import { useSelector } from "react-redux";
import { selectIsUnsent } from "../../../store/queue/writes";
import useSettled from "../../../utils/useSettled";
import Pill from "../Pill/Pill";

// Most writes are answered sooner, and a badge for those would only flicker.
const GRACE_MS = 600;

/** A cloud for as long as the queued write with the key `writeKey` is unsent. */
const SyncBadge = ({ writeKey }) => {
  const isWaiting = useSelector((state) => selectIsUnsent(state, writeKey));
  const hasWaited = useSettled(isWaiting, GRACE_MS);
  if (!isWaiting || !hasWaited) return null;
  return (
    <Pill icon="cloud-upload-outline" tone="muted" title="Not synced yet" />
  );
};

export default SyncBadge;
