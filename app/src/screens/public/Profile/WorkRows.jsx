import { MAY_ENTER } from "@morselway/rules/accounts/access";
import Card from "../../../components/atoms/Card/Card";
import SectionTitle from "../../../components/atoms/SectionTitle/SectionTitle";
import ListRow from "../../../components/molecules/ListRow/ListRow";

const WORK = [
  {
    access: "staff",
    screen: "Scanner",
    icon: "scan-outline",
    tone: "perk",
    title: "Staff scanner",
    detail: "Redeem a member's perk",
  },
  {
    access: "editor",
    screen: "Desk",
    icon: "shield-checkmark-outline",
    tone: "verified",
    title: "Editors' desk",
    detail: "Receipts, reports, venues and members",
  },
];

const WorkRows = ({ user, open }) => {
  const rows = WORK.filter(({ access }) => MAY_ENTER[access](user));
  if (rows.length === 0) return null;
  return (
    <>
      <SectionTitle>Your work</SectionTitle>
      <Card>
        {rows.map(({ access, screen, ...row }) => (
          <ListRow key={screen} onPress={open(screen)} {...row} />
        ))}
      </Card>
    </>
  );
};

export default WorkRows;
