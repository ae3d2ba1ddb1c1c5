import { useDispatch } from "react-redux";
import CodeForm from "../../../components/molecules/CodeForm/CodeForm";
import FormCard from "../../../components/molecules/FormCard/FormCard";
import { awaitCodeAt } from "../../../store/account/prompt";
import { useMailCode, useSignIn } from "./api";

const CodeStep = ({ email }) => {
  const dispatch = useDispatch();
  const mailCode = useMailCode();
  const [signIn] = useSignIn();
  return (
    <FormCard
      icon="mail-unread-outline"
      title="Check your e-mail"
      text={`We sent a code and a link to ${email}. Use either.`}
    >
      <CodeForm
        submitTitle="Sign in"
        onSubmit={(code) => signIn({ email, code })}
        onResend={() => mailCode(email)}
        onChangeAddress={() => dispatch(awaitCodeAt(null))}
      />
    </FormCard>
  );
};

export default CodeStep;
