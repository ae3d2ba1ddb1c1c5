import { describePerk } from "@morselway/rules/perks/businesses";
import { useNavigation } from "@react-navigation/native";
import Card from "../../../components/atoms/Card/Card";
import ListRow from "../../../components/molecules/ListRow/ListRow";

const TodayRow = ({ today }) => {
  const navigation = useNavigation();
  return (
    <Card>
      <ListRow
        icon="receipt-outline"
        title={today ? `${today.total} redeemed today` : "Redeemed today"}
        detail={today && describePerk(today.business)}
        onPress={() => navigation.navigate("RedeemedToday")}
      />
    </Card>
  );
};

export default TodayRow;
