import { fieldErrors } from "@morselway/rules/input";
import { receiptDecision } from "@morselway/rules/reviews/desk";
import { useState } from "react";

/** The printed name and tax number, each saved with a "verify" only if the editor switches it on. */
const useVenueDetails = ({ printedName, printedTaxNumber }) => {
  const asRead = {
    receiptName: { text: printedName ?? "", isOn: false },
    taxNumber: { text: printedTaxNumber ?? "", isOn: false },
  };
  const [details, setDetails] = useState(asRead);
  const [wasChecked, setWasChecked] = useState(false);

  const decision = { action: "verify" };
  for (const [name, { text, isOn }] of Object.entries(details))
    if (isOn) decision[name] = text;
  const errors = fieldErrors(receiptDecision, decision) ?? {};

  const field = (name) => ({
    ...details[name],
    error: wasChecked ? errors[name] : undefined,
    onChange: (change) =>
      setDetails((all) => ({ ...all, [name]: { ...all[name], ...change } })),
  });

  return {
    fields: {
      receiptName: field("receiptName"),
      taxNumber: field("taxNumber"),
    },
    isEdited: Object.keys(asRead).some(
      (name) => details[name].text !== asRead[name].text,
    ),
    check: () => {
      setWasChecked(true);
      return { decision, problem: Object.values(errors)[0] };
    },
  };
};

export default useVenueDetails;
