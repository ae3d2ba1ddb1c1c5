import { joinFacts } from "@morselway/rules/routes/wording";
import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import IconButton from "../../../components/atoms/IconButton/IconButton";
import Stack from "../../../components/atoms/Stack/Stack";
import Text from "../../../components/atoms/Text/Text";
import Header from "../../../components/molecules/Header/Header";
import { useDeskCountsQuery } from "../../../store/reviews/desk";

const DecisionHeader = ({ lastOutcome, busy, onSkip }) => {
  const waiting = useDeskCountsQuery().data?.receipts;
  useEffect(() => {
    if (lastOutcome) AccessibilityInfo.announceForAccessibility(lastOutcome);
  }, [lastOutcome]);

  const title = (
    <Stack gap={0}>
      <Text variant="title" tone="white" role="heading">
        Check receipt
      </Text>
      <Text variant="caption" tone="white" role="status" numberOfLines={2}>
        {joinFacts(waiting > 0 && `${waiting} waiting`, lastOutcome)}
      </Text>
    </Stack>
  );
  return (
    <Header
      title={title}
      actions={
        onSkip && (
          <IconButton
            glass
            icon="play-skip-forward"
            label="Skip for now"
            disabled={busy}
            onPress={onSkip}
          />
        )
      }
    />
  );
};

export default DecisionHeader;
