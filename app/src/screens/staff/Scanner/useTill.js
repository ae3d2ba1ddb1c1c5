import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";
import {
  useConfirmScanMutation,
  usePreviewScanMutation,
} from "../../../store/perks/tillApi";
import { createTill, READY } from "./createTill";
import { verdictOn } from "./verdicts";

const useTill = () => {
  const [preview] = usePreviewScanMutation();
  const [confirm] = useConfirmScanMutation();
  const [scan, setScan] = useState(READY);
  const [till] = useState(() =>
    createTill({ preview, confirm, onChange: setScan }),
  );

  // In a rush, eyes are on the guest.
  useEffect(() => {
    const verdict = verdictOn(scan);
    if (!verdict || scan.busy) return;
    AccessibilityInfo.announceForAccessibility(
      `${verdict.title}. ${verdict.text}`,
    );
    notificationAsync(
      scan.error
        ? NotificationFeedbackType.Error
        : NotificationFeedbackType.Success,
    );
  }, [scan]);

  return { scan, till };
};

export default useTill;
