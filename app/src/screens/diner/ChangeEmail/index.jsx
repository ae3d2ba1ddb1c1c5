import { useState } from "react";
import { useSelector } from "react-redux";
import CodeForm from "../../../components/molecules/CodeForm/CodeForm";
import EmailForm from "../../../components/molecules/EmailForm/EmailForm";
import FormCard from "../../../components/molecules/FormCard/FormCard";
import Screen from "../../../components/molecules/Screen/Screen";
import {
  useAskAddressCodeMutation,
  useChangeEmailMutation,
} from "../../../store/account/profile";
import { selectUser } from "../../../store/account/session";
import { showNotice } from "../../../utils/toast";

const ChangeEmail = ({ navigation }) => {
  const user = useSelector(selectUser);
  const [askCode] = useAskAddressCodeMutation();
  const [changeEmail] = useChangeEmailMutation();
  const [typedEmail, setTypedEmail] = useState("");
  const [mailedTo, setMailedTo] = useState(null);

  const mailCode = async (email) => {
    await askCode({ email }).unwrap();
    setMailedTo(email);
  };
  const confirm = async (code) => {
    await changeEmail({ email: mailedTo, code }).unwrap();
    showNotice(`You now sign in with ${mailedTo}.`);
    if (navigation.isFocused()) navigation.goBack();
  };

  return (
    <Screen title="Contact e-mail">
      {mailedTo ? (
        <FormCard
          icon="mail-unread-outline"
          title="Check your e-mail"
          text={`We sent a code to ${mailedTo}.`}
        >
          <CodeForm
            submitTitle="Confirm new address"
            onSubmit={confirm}
            onResend={() => mailCode(mailedTo)}
            onChangeAddress={() => setMailedTo(null)}
          />
        </FormCard>
      ) : (
        <FormCard
          icon="mail-outline"
          title="Change your address"
          text={`You sign in with ${user.email}, until a code confirms the new address.`}
        >
          <EmailForm
            label="New e-mail address"
            autoFocus
            savedText=""
            initialText={typedEmail}
            onChangeText={setTypedEmail}
            onSubmit={mailCode}
          />
        </FormCard>
      )}
    </Screen>
  );
};

export default ChangeEmail;
