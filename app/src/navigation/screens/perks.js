import Card from "../../screens/diner/Card";
import AddMember from "../../screens/editor/AddMember";
import Member from "../../screens/editor/Member";
import Members from "../../screens/editor/Members";
import RedeemedToday from "../../screens/staff/RedeemedToday";
import Scanner from "../../screens/staff/Scanner";

const diners = {
  role: "diner",
  title: "Your card",
  icon: "qr-code-outline",
  text: "Your free member card gets you perks at member restaurants and cafés.",
};
const staff = {
  role: "staff",
  title: "Scanner",
  icon: "scan-outline",
  text: "Staff of member businesses sign in to scan cards.",
};
const editors = {
  role: "editor",
  title: "Member businesses",
  icon: "storefront-outline",
  text: "Editors sign in to manage members and their perks.",
};

export default [
  {
    name: "Card",
    component: Card,
    path: "card",
    tabIcon: "qr-code",
    gate: diners,
  },
  { name: "Scanner", component: Scanner, path: "scanner", gate: staff },
  {
    name: "RedeemedToday",
    component: RedeemedToday,
    path: "scanner/today",
    gate: staff,
  },
  {
    name: "Members",
    component: Members,
    path: "editor/members",
    gate: editors,
  },
  {
    name: "AddMember",
    component: AddMember,
    path: "editor/members/new",
    gate: editors,
  },
  {
    name: "Member",
    component: Member,
    path: "editor/members/:id",
    gate: editors,
  },
];
