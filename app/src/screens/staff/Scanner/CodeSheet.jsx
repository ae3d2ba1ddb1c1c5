import { typedCode } from "@morselway/rules/perks/redemptions";
import FieldForm from "../../../components/molecules/FieldForm/FieldForm";
import Sheet from "../../../components/molecules/Sheet/Sheet";

/** For tills with a handheld reader, which types the code and presses Enter. */
const CodeSheet = ({ onCode, onClose }) => {
  const submit = async (code) => {
    onClose();
    onCode(code);
  };
  return (
    <Sheet title="Enter a code" onClose={onClose}>
      <FieldForm
        label="Card code"
        hint="Scan the card with your till's handheld reader, or paste its code."
        rule={typedCode}
        submitTitle="Check the code"
        onSubmit={submit}
        autoFocus
        autoCapitalize="none"
      />
    </Sheet>
  );
};

export default CodeSheet;
