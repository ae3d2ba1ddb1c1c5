import Button from "../../../components/atoms/Button/Button";
import FormCard from "../../../components/molecules/FormCard/FormCard";
import NameForm from "../../../components/molecules/NameForm/NameForm";

const NameStep = ({ onSkip }) => (
  <FormCard
    icon="person-outline"
    title="What shall we call you?"
    text="You're signed in. Other people see this name, and never your address."
  >
    <NameForm submitTitle="Continue">
      <Button title="Not now" variant="plain" onPress={onSkip} />
    </NameForm>
  </FormCard>
);

export default NameStep;
