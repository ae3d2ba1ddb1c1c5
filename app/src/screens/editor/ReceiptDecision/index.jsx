import { useState } from "react";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import QueryState from "../../../components/molecules/QueryState/QueryState";
import Screen from "../../../components/molecules/Screen/Screen";
import { showNotice } from "../../../utils/toast";
import useSettled from "../../../utils/useSettled";
import { useDecideReceiptMutation, useHeldReceiptQuery } from "./api";
import DecisionHeader from "./DecisionHeader";
import useNextReceipt from "./useNextReceipt";
import Workbench from "./Workbench";

// The next receipt's buttons appear under the finger, where a double tap would decide it unseen.
const DOUBLE_TAP_MS = 500;

const describeEnd = ({ error, currentData }) => {
  if (error?.status === 404)
    return {
      icon: "trash-outline",
      title: "No longer waiting",
      text: error.message,
    };
  const status = currentData?.review.status ?? "pending";
  if (status === "pending") return null;
  return {
    icon: "checkmark-done-outline",
    title: `Already ${status}`,
    text: "The first decision stands.",
  };
};

const ReceiptDecision = ({ route }) => {
  const { id } = route.params;
  const query = useHeldReceiptQuery(id);
  const [lastOutcome, setLastOutcome] = useState("");
  const { asQueued, skip, finish } = useNextReceipt(id);
  const [sendDecision, { isLoading: isSending }] = useDecideReceiptMutation();
  const hasBeenSeen = useSettled(id, DOUBLE_TAP_MS) === id;

  const receipt = query.currentData ?? asQueued;
  const end = describeEnd(query);

  /** Gives the message to show if the decision didn't go through. */
  const decide = async (decision) => {
    const { data, error } = await sendDecision({ id, decision });
    if (error) return error.message;
    const outcome = `Review of ${data.venue.name} ${data.review.status}.`;
    // A toast would cover the reason why the next receipt was held.
    if (skip) setLastOutcome(outcome);
    else showNotice(outcome);
    finish();
    return null;
  };

  const header = (
    <DecisionHeader lastOutcome={lastOutcome} busy={isSending} onSkip={skip} />
  );

  return (
    <Screen fixed header={header}>
      {end && (
        <EmptyState
          {...end}
          action={{
            title: skip ? "Next receipt" : "Back to the queue",
            onPress: finish,
          }}
        />
      )}
      {!end && !receipt && <QueryState query={query} />}
      {!end && receipt && (
        <Workbench
          key={id}
          receipt={receipt}
          ready={hasBeenSeen}
          busy={isSending}
          onDecide={decide}
        />
      )}
    </Screen>
  );
};

export default ReceiptDecision;
