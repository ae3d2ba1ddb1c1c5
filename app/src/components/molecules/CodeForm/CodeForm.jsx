import {
  CODE_DIGITS,
  CODE_MINUTES,
  codeInput,
} from "@morselway/rules/accounts/signIn";
import { useState } from "react";
import { showError, showNotice } from "../../../utils/toast";
import Button from "../../atoms/Button/Button";
import Row from "../../atoms/Row/Row";
import FieldForm from "../FieldForm/FieldForm";
import useStyles from "./styles";

/** Takes a mailed code. `onSubmit(code)` and `onResend()` return promises. */
const CodeForm = ({ submitTitle, onSubmit, onResend, onChangeAddress }) => {
  const styles = useStyles();
  const [resends, setResends] = useState(0);
  const [isResending, setIsResending] = useState(false);

  const resend = async () => {
    setIsResending(true);
    try {
      await onResend();
      setResends(resends + 1);
      showNotice("A new code is on its way.");
    } catch (error) {
      showError(error.message);
    }
    setIsResending(false);
  };

  return (
    <FieldForm
      key={resends}
      label={`${CODE_DIGITS}-digit code`}
      hint={`It works for ${CODE_MINUTES} minutes. Not there? Look in your spam folder.`}
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      autoSubmit
      style={styles.code}
      rule={codeInput.shape.code}
      submitTitle={submitTitle}
      onSubmit={onSubmit}
    >
      <Row wrap gap={0} style={styles.others}>
        <Button
          compact
          variant="plain"
          title="Send a new code"
          busy={isResending}
          onPress={resend}
        />
        <Button
          compact
          variant="plain"
          title="Change address"
          onPress={onChangeAddress}
        />
      </Row>
    </FieldForm>
  );
};

export default CodeForm;
