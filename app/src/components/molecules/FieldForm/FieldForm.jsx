import { useState } from "react";
import Button from "../../atoms/Button/Button";
import Stack from "../../atoms/Stack/Stack";
import TextField from "../../atoms/TextField/TextField";
import LeaveGuard from "../LeaveGuard/LeaveGuard";

/**
 * One TextField and its button.
 * rule:       the zod rule for the text
 * onSubmit:   gets the tidied text. What it rejects with is shown beside the field
 * savedText:  if given, leaving the screen with any other text asks first
 * autoSubmit: submits as soon as the text passes the rule
 */
const FieldForm = ({
  rule,
  savedText,
  initialText = savedText ?? "",
  submitTitle,
  onSubmit,
  onChangeText,
  autoSubmit,
  children,
  ...field
}) => {
  const [text, setText] = useState(initialText);
  const [error, setError] = useState(null);
  const [busy, setBusy] = useState(false);

  const submit = async (typed) => {
    if (busy) return;
    const checked = rule.safeParse(typed);
    setError(checked.error?.issues[0]);
    if (checked.error) return;
    setBusy(true);
    await onSubmit(checked.data).catch(setError);
    setBusy(false);
  };

  const change = (typed) => {
    setText(typed);
    setError(null);
    onChangeText?.(typed);
    if (autoSubmit && rule.safeParse(typed).success) submit(typed);
  };

  return (
    <Stack>
      <TextField
        value={text}
        error={error?.message}
        autoCorrect={false}
        enterKeyHint="go"
        submitBehavior="submit"
        onChangeText={change}
        onSubmitEditing={() => submit(text)}
        {...field}
      />
      <Button title={submitTitle} busy={busy} onPress={() => submit(text)} />
      {children}
      {savedText !== undefined && (
        <LeaveGuard when={text !== savedText && !busy} />
      )}
    </Stack>
  );
};

export default FieldForm;
