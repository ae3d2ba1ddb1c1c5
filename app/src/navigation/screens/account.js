import { signInPaths } from "@morselway/rules/accounts/signIn";
import ChangeEmail from "../../screens/diner/ChangeEmail";
import ChangeName from "../../screens/diner/ChangeName";
import Favourites from "../../screens/diner/Favourites";
import Credits from "../../screens/public/Credits";
import Preferences from "../../screens/public/Preferences";
import Profile from "../../screens/public/Profile";
import Settings from "../../screens/public/Settings";
import SignIn from "../../screens/public/SignIn";
import YourData from "../../screens/public/YourData";

const accountGate = (title) => ({
  role: "diner",
  title,
  icon: "person-outline",
  text: "This setting belongs to your account.",
});

export default [
  { name: "Profile", component: Profile, path: "profile", tabIcon: "person" },
  {
    name: "SignIn",
    component: SignIn,
    path: { path: signInPaths.screen, alias: [signInPaths.mailedLink] },
  },
  { name: "Preferences", component: Preferences, path: "preferences" },
  { name: "Settings", component: Settings, path: "settings" },
  { name: "YourData", component: YourData, path: "settings/data" },
  { name: "Credits", component: Credits, path: "settings/credits" },
  {
    name: "ChangeName",
    component: ChangeName,
    path: "settings/name",
    gate: accountGate("Display name"),
  },
  {
    name: "ChangeEmail",
    component: ChangeEmail,
    path: "settings/email",
    gate: accountGate("Contact e-mail"),
  },
  {
    name: "Favourites",
    component: Favourites,
    path: "favourites",
    gate: {
      role: "diner",
      title: "Favourites",
      icon: "heart-outline",
      text: "Keep the places you love on all your devices, even offline.",
    },
  },
];
