import { useSelector } from "react-redux";
import Text from "../../../components/atoms/Text/Text";
import EmailForm from "../../../components/molecules/EmailForm/EmailForm";
import FormCard from "../../../components/molecules/FormCard/FormCard";
import { selectLastUser } from "../../../store/account/session";
import { selectConfig } from "../../../store/config";
import { useMailCode } from "./api";
import ProviderButton from "./ProviderButton";

const EmailStep = ({
  reason = "Sign in to keep favourites, write reviews, build routes and collect perks.",
  typedEmail,
  onType,
}) => {
  const mailCode = useMailCode();
  const lastUser = useSelector(selectLastUser);
  const providers = useSelector(selectConfig)?.signInProviders ?? [];
  return (
    <FormCard
      icon="restaurant-outline"
      title={lastUser ? "Welcome back" : "Welcome to Morselway"}
      text={reason}
    >
      <EmailForm
        hint="No password needed. If you're new, this makes your account."
        initialText={typedEmail ?? lastUser?.email}
        onChangeText={onType}
        onSubmit={mailCode}
      />
      {providers.length > 0 && (
        <Text variant="small" tone="muted" centred>
          or
        </Text>
      )}
      {providers.map((provider) => (
        <ProviderButton key={provider} provider={provider} />
      ))}
    </FormCard>
  );
};

export default EmailStep;
