import { fieldErrors } from "@morselway/rules/input";
import {
  describeLimit,
  PERK_LIMIT,
  perkInput,
} from "@morselway/rules/perks/businesses";
import { useState } from "react";
import Button from "../../atoms/Button/Button";
import Card from "../../atoms/Card/Card";
import IconButton from "../../atoms/IconButton/IconButton";
import Row from "../../atoms/Row/Row";
import Text from "../../atoms/Text/Text";
import TextField from "../../atoms/TextField/TextField";
import LeaveGuard from "../LeaveGuard/LeaveGuard";
import ListRow from "../ListRow/ListRow";
import Notice from "../Notice/Notice";

const BLANK = { perkText: "", perkLimitPerDay: 1 };

/**
 * A perk and its daily limit, starting from `saved`. What `onSubmit` rejects with is shown.
 * Leaving asks first if the perk is unsaved, or the screen `hasOtherChanges`.
 */
const PerkForm = ({
  saved = BLANK,
  hasOtherChanges = false,
  submitTitle,
  onSubmit,
}) => {
  const [edits, setEdits] = useState({});
  const [problem, setProblem] = useState(null);
  const [busy, setBusy] = useState(false);
  const { perkText, perkLimitPerDay } = { ...saved, ...edits };
  const isChanged =
    perkText !== saved.perkText || perkLimitPerDay !== saved.perkLimitPerDay;

  const edit = (change) => {
    setEdits({ ...edits, ...change });
    setProblem(null);
  };
  const submit = async () => {
    const typed = { perkText, perkLimitPerDay };
    const errors = fieldErrors(perkInput, typed);
    setProblem(errors);
    if (errors) return;
    const perk = perkInput.parse(typed);
    setEdits(perk);
    setBusy(true);
    await onSubmit(perk).catch(setProblem);
    setBusy(false);
  };

  return (
    <Card>
      <TextField
        label="What members get"
        placeholder="10% off, a free espresso…"
        hint="Short is best: it shows on venue cards and at the till."
        value={perkText}
        error={problem?.perkText}
        onChangeText={(text) => edit({ perkText: text })}
      />
      <ListRow
        title="Daily limit"
        detail={`Each member, ${describeLimit(perkLimitPerDay)}`}
      >
        <Row gap={2}>
          <IconButton
            icon="remove-circle-outline"
            tone="brand"
            label="Lower the limit"
            disabled={perkLimitPerDay <= PERK_LIMIT.min}
            onPress={() => edit({ perkLimitPerDay: perkLimitPerDay - 1 })}
          />
          <Text variant="heading" aria-live="polite">
            {perkLimitPerDay}
          </Text>
          <IconButton
            icon="add-circle-outline"
            tone="brand"
            label="Raise the limit"
            disabled={perkLimitPerDay >= PERK_LIMIT.max}
            onPress={() => edit({ perkLimitPerDay: perkLimitPerDay + 1 })}
          />
        </Row>
      </ListRow>
      {problem?.message && <Notice tone="danger" text={problem.message} />}
      <Button title={submitTitle} busy={busy} onPress={submit} />
      <LeaveGuard when={hasOtherChanges || (isChanged && !busy)} />
    </Card>
  );
};

export default PerkForm;
