import { profileInput } from "@morselway/rules/accounts/user";
import { useRenameMutation } from "../../../store/account/profile";
import FieldForm from "../FieldForm/FieldForm";

/** A FieldForm that saves the display name, then calls `onSaved`. */
const NameForm = ({ onSaved, ...props }) => {
  const [rename] = useRenameMutation();
  return (
    <FieldForm
      label="Display name"
      hint="Shown with your reviews and routes, and when staff scan your card."
      autoComplete="name"
      autoCapitalize="words"
      autoFocus
      rule={profileInput.shape.displayName}
      onSubmit={(displayName) => rename({ displayName }).unwrap().then(onSaved)}
      {...props}
    />
  );
};

export default NameForm;
