import { fieldErrors } from "@morselway/rules/input";
import { newReport, REPORT_REASONS } from "@morselway/rules/reports/schemas";
import { useState } from "react";
import {
  useBlockAuthorMutation,
  useReportMutation,
} from "../../../store/reviews/reviewsApi";
import { optionsFrom } from "../../../utils/chipOptions";
import { showNotice } from "../../../utils/toast";
import Button from "../../atoms/Button/Button";
import FieldError from "../../atoms/FieldError/FieldError";
import TextField from "../../atoms/TextField/TextField";
import ChipGroup from "../ChipGroup/ChipGroup";
import ListRow from "../ListRow/ListRow";
import Notice from "../Notice/Notice";
import Sheet from "../Sheet/Sheet";

const REASONS = optionsFrom(REPORT_REASONS);

const ReportForm = ({
  subject: { authorName, ...ids },
  form,
  setForm,
  onClose,
}) => {
  const [wasTried, setTried] = useState(false);
  const [failure, setFailure] = useState(null);
  const [report, reporting] = useReportMutation();
  const [block, blocking] = useBlockAuthorMutation();
  const errors = fieldErrors(newReport, { ...ids, ...form });

  const finish = async (request, notice) => {
    const { error } = await request;
    if (error) return setFailure(error.message);
    onClose();
    showNotice(notice);
  };
  const send = () => {
    setTried(true);
    if (!errors)
      finish(
        report({ ...ids, ...form }),
        "Thank you. An editor will look at it.",
      );
  };

  const footer = (
    <>
      {failure && <Notice tone="danger" icon="alert-circle" text={failure} />}
      <Button
        title="Send report"
        icon="flag-outline"
        busy={reporting.isLoading}
        onPress={send}
      />
    </>
  );
  return (
    <Sheet
      title={ids.reviewId ? "Report this review" : "Report this route"}
      onClose={onClose}
      footer={footer}
    >
      <ChipGroup
        title="What is wrong with it?"
        options={REASONS}
        value={form.reason}
        onChange={(reason) => setForm({ ...form, reason })}
      />
      <FieldError>{wasTried && errors?.reason}</FieldError>
      <TextField
        label="Anything to add? (optional)"
        hint="The author isn't told who reported it."
        error={errors?.note}
        value={form.note}
        onChangeText={(note) => setForm({ ...form, note })}
      />
      <ListRow
        icon="ban-outline"
        tone="danger"
        title={`Block ${authorName}`}
        detail="You'll no longer see their reviews or routes. Undo it from My reviews."
        disabled={blocking.isLoading}
        onPress={() => finish(block(ids), `${authorName} is blocked.`)}
      />
    </Sheet>
  );
};

/**
 * Lets a signed-in diner report something, or block its author.
 * subject: `{reviewId or routeId, authorName}`, or null when closed
 */
const ReportSheet = ({ subject, onClose }) => {
  // Kept out here, so that a stray tap beside the sheet loses no words.
  const [forms, setForms] = useState({});
  if (!subject) return null;

  const id = subject.reviewId ?? subject.routeId;
  return (
    <ReportForm
      subject={subject}
      form={forms[id] ?? { reason: null, note: "" }}
      setForm={(form) => setForms({ ...forms, [id]: form })}
      onClose={onClose}
    />
  );
};

export default ReportSheet;
