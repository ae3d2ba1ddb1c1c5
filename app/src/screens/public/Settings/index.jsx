import { useDispatch, useSelector } from "react-redux";
import Card from "../../../components/atoms/Card/Card";
import SectionTitle from "../../../components/atoms/SectionTitle/SectionTitle";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import MemberAlertsRow from "../../../components/molecules/MemberAlertsRow/MemberAlertsRow";
import Screen from "../../../components/molecules/Screen/Screen";
import Segmented from "../../../components/molecules/Segmented/Segmented";
import {
  appearanceChosen,
  selectAppearance,
} from "../../../store/account/appearance";
import { selectUser } from "../../../store/account/session";
import DeleteAccountRow from "./DeleteAccountRow";
import SignOutRow from "./SignOutRow";

const APPEARANCES = { system: "Automatic", light: "Light", dark: "Dark" };

const Settings = ({ navigation }) => {
  const dispatch = useDispatch();
  const user = useSelector(selectUser);
  const appearance = useSelector(selectAppearance);
  const open = (screen) => () => navigation.navigate(screen);
  const leave = () => navigation.popTo("Home");

  return (
    <Screen title="Settings">
      <SectionTitle>Account</SectionTitle>
      {user ? (
        <Card>
          <ListRow
            icon="person-outline"
            title="Display name"
            detail={user.displayName ?? "Not chosen yet"}
            onPress={open("ChangeName")}
          />
          <ListRow
            icon="mail-outline"
            title="Contact e-mail"
            detail={user.email}
            onPress={open("ChangeEmail")}
          />
          <ListRow
            icon="eye-off-outline"
            title="Blocked authors"
            onPress={open("BlockedAuthors")}
          />
          <MemberAlertsRow />
        </Card>
      ) : (
        <Card>
          <ListRow
            icon="log-in-outline"
            title="Sign in"
            detail="Or make an account"
            onPress={open("SignIn")}
          />
        </Card>
      )}

      <SectionTitle>Appearance</SectionTitle>
      <Segmented
        label="Appearance"
        options={APPEARANCES}
        value={appearance}
        onChange={(chosen) => dispatch(appearanceChosen(chosen))}
      />

      <SectionTitle>About</SectionTitle>
      <Card>
        <ListRow
          icon="lock-closed-outline"
          title="Your data"
          detail="What we keep, and who sees it"
          onPress={open("YourData")}
        />
        <ListRow
          icon="ribbon-outline"
          title="Credits"
          detail="Maps, data and software"
          onPress={open("Credits")}
        />
      </Card>

      {user && (
        <Card>
          <SignOutRow onDone={leave} />
          <DeleteAccountRow onDone={leave} />
        </Card>
      )}
    </Screen>
  );
};

export default Settings;
