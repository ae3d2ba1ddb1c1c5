import { countOf } from "@morselway/rules/venueWording";
import Button from "../../../components/atoms/Button/Button";
import LeaveGuard from "../../../components/molecules/LeaveGuard/LeaveGuard";
import Notice from "../../../components/molecules/Notice/Notice";
import Screen from "../../../components/molecules/Screen/Screen";
import useArea from "../../../utils/useArea";
import Basics from "./Basics";
import Hours from "./Hours";
import Labels from "./Labels";
import Receipts from "./Receipts";
import useVenueForm from "./useVenueForm";
import Whereabouts from "./Whereabouts";

// The field itself may be scrolled out of sight.
const summarise = ([first, ...others]) =>
  `Not saved. ${first}${others.length > 0 ? ` Check ${countOf(others.length, "other field")} too.` : ""}`;

const Form = ({ title, venue }) => {
  const form = useVenueForm(venue);
  const area = useArea();

  const footer = (
    <>
      {form.problems.length > 0 && (
        <Notice
          tone="danger"
          icon="alert-circle"
          text={summarise(form.problems)}
        />
      )}
      <Button
        title={venue ? "Save changes" : "Add venue"}
        disabled={Boolean(venue) && !form.hasUnsavedChanges}
        busy={form.isSaving}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <Basics form={form} isNew={!venue} />
      <Whereabouts form={form} />
      <Labels form={form} country={(venue ?? area)?.country} />
      <Hours form={form} />
      <Receipts form={form} />
      <LeaveGuard when={form.hasUnsavedChanges} />
    </Screen>
  );
};

export default Form;
