import { describeLimit } from "@morselway/rules/perks/businesses";
import { useNavigation } from "@react-navigation/native";
import Card from "../../../components/atoms/Card/Card";
import Pill from "../../../components/atoms/Pill/Pill";
import Row from "../../../components/atoms/Row/Row";
import VenueRow from "../../../components/molecules/VenueRow/VenueRow";

const MemberRow = ({
  business: { id, venue, perkText, perkLimitPerDay, active, staff },
}) => {
  const navigation = useNavigation();
  return (
    <Card edge={active} onPress={() => navigation.navigate("Member", { id })}>
      <VenueRow venue={venue} />
      <Row gap={6} wrap>
        {!active && <Pill title="Paused" icon="pause" tone="danger" />}
        <Pill
          title={`${perkText}, ${describeLimit(perkLimitPerDay)}`}
          icon="gift-outline"
          tone={active ? "perk" : "muted"}
        />
        <Pill
          title={staff.length > 0 ? `${staff.length} staff` : "No staff yet"}
          icon="people-outline"
          tone={staff.length > 0 ? "brand" : "danger"}
        />
      </Row>
    </Card>
  );
};

export default MemberRow;
