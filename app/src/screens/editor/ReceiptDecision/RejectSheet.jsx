import { fieldErrors } from "@morselway/rules/input";
import { receiptDecision } from "@morselway/rules/reviews/desk";
import { useState } from "react";
import Button from "../../../components/atoms/Button/Button";
import TextField from "../../../components/atoms/TextField/TextField";
import ChipGroup from "../../../components/molecules/ChipGroup/ChipGroup";
import Sheet from "../../../components/molecules/Sheet/Sheet";
import { REASON_CHIPS } from "./reasons";

const RejectSheet = ({ reason, busy, onChange, onDecide, onClose }) => {
  const [error, setError] = useState(null);

  const change = (text) => {
    setError(null);
    onChange(text);
  };

  const reject = async () => {
    const decision = { action: "reject", reason };
    setError(
      fieldErrors(receiptDecision, decision)?.reason ??
        (await onDecide(decision)),
    );
  };

  return (
    <Sheet
      title="Why reject it?"
      onClose={onClose}
      footer={
        <Button
          title="Reject review"
          variant="danger"
          busy={busy}
          onPress={reject}
        />
      }
    >
      <ChipGroup
        title="Common reasons"
        options={REASON_CHIPS}
        value={reason}
        onChange={change}
      />
      <TextField
        multiline
        label="Reason"
        hint="The author will read this."
        value={reason}
        error={error}
        onChangeText={change}
      />
    </Sheet>
  );
};

export default RejectSheet;
