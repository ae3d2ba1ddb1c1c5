import { useNavigation } from "@react-navigation/native";
import Card from "../../../components/atoms/Card/Card";
import ListRow from "../../../components/molecules/ListRow/ListRow";

const formatDay = (day) =>
  new Date(day).toLocaleDateString("en-GB", {
    day: "numeric",
    month: "short",
    year: "numeric",
    timeZone: "UTC",
  });

const PastPerk = ({
  redemption: { perkText, venueId, venueName, venueDay },
}) => {
  const navigation = useNavigation();
  return (
    <Card>
      <ListRow
        icon="gift-outline"
        tone="perk"
        title={perkText}
        detail={`${venueName} · ${formatDay(venueDay)}`}
        onPress={() => navigation.navigate("VenueDetail", { id: venueId })}
      />
    </Card>
  );
};

export default PastPerk;
