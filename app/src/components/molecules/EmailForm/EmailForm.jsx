import { email } from "@morselway/rules/accounts/user";
import FieldForm from "../FieldForm/FieldForm";

/** A FieldForm for an address that a code will be mailed to. */
const EmailForm = (props) => (
  <FieldForm
    label="E-mail address"
    placeholder="name@example.com"
    inputMode="email"
    autoComplete="email"
    autoCapitalize="none"
    rule={email}
    submitTitle="E-mail me a code"
    {...props}
  />
);

export default EmailForm;
