import { useSelector } from "react-redux";
import FormCard from "../../../components/molecules/FormCard/FormCard";
import NameForm from "../../../components/molecules/NameForm/NameForm";
import Screen from "../../../components/molecules/Screen/Screen";
import { selectUser } from "../../../store/account/session";
import { showNotice } from "../../../utils/toast";

const ChangeName = ({ navigation }) => {
  const user = useSelector(selectUser);

  const finish = () => {
    showNotice("Your name is saved.");
    if (navigation.isFocused()) navigation.goBack();
  };

  return (
    <Screen title="Display name">
      <FormCard
        icon="person-outline"
        title="What shall we call you?"
        text="Other people see this name, and never your address."
      >
        <NameForm
          savedText={user.displayName ?? ""}
          submitTitle="Save"
          onSaved={finish}
        />
      </FormCard>
    </Screen>
  );
};

export default ChangeName;
