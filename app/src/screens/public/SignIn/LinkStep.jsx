import Button from "../../../components/atoms/Button/Button";
import FormCard from "../../../components/molecules/FormCard/FormCard";
import Notice from "../../../components/molecules/Notice/Notice";
import { showError } from "../../../utils/toast";
import { useSignIn } from "./api";

/** Waits for a tap, so neither a mail scanner nor a stranger's link signs anyone in unseen. */
const LinkStep = ({ email, link, user, onDismiss }) => {
  const [signIn, { isLoading }] = useSignIn();

  const confirm = () =>
    signIn({ email, link }).catch(({ message, status }) => {
      showError(message);
      if (status === 400) onDismiss();
    });

  return (
    <FormCard
      icon="mail-open-outline"
      title="Is this you?"
      text={`This link signs you in as ${email}.`}
    >
      {user && (
        <Notice
          tone="perk"
          text={`That signs ${user.email} out of this device.`}
        />
      )}
      <Button title="Yes, sign me in" busy={isLoading} onPress={confirm} />
      <Button title="No, that isn't me" variant="plain" onPress={onDismiss} />
    </FormCard>
  );
};

export default LinkStep;
