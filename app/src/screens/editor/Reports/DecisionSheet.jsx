import { fieldErrors } from "@morselway/rules/input";
import { reportDecision } from "@morselway/rules/reports/schemas";
import { useState } from "react";
import Button from "../../../components/atoms/Button/Button";
import Text from "../../../components/atoms/Text/Text";
import TextField from "../../../components/atoms/TextField/TextField";
import Notice from "../../../components/molecules/Notice/Notice";
import Sheet from "../../../components/molecules/Sheet/Sheet";
import { showNotice } from "../../../utils/toast";
import { ACTIONS } from "./actions";
import { useDecideReportMutation } from "./api";

const DecisionSheet = ({ id, action, reason, onChangeReason, onClose }) => {
  const { question, effect, confirmTitle, done, needsReason } = ACTIONS[action];
  const [wasTried, setTried] = useState(false);
  const [decide, { error, isLoading }] = useDecideReportMutation();
  const errors = fieldErrors(reportDecision, { action, reason });

  const confirm = async () => {
    setTried(true);
    if (errors || (await decide({ id, action, reason })).error) return;
    onClose();
    showNotice(done);
  };

  const footer = (
    <Button
      title={confirmTitle}
      variant={action === "dismiss" ? "primary" : "danger"}
      busy={isLoading}
      onPress={confirm}
    />
  );
  return (
    <Sheet title={question} onClose={onClose} footer={footer}>
      <Text tone="muted">{effect}</Text>
      {needsReason && (
        <TextField
          label="Reason"
          hint="The author reads this."
          error={wasTried && errors?.reason}
          value={reason}
          onChangeText={onChangeReason}
        />
      )}
      {error && (
        <Notice tone="danger" icon="alert-circle" text={error.message} />
      )}
    </Sheet>
  );
};

export default DecisionSheet;
