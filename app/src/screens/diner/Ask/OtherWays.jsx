import { useNavigation } from "@react-navigation/native";
import Card from "../../../components/atoms/Card/Card";
import ListRow from "../../../components/molecules/ListRow/ListRow";

export const OTHER_WAYS = [
  {
    screen: "Wheel",
    icon: "aperture-outline",
    title: "Spin the wheel",
    detail: "Let luck pick a place",
  },
  {
    screen: "PlanDay",
    icon: "calendar-outline",
    title: "Plan my day",
    detail: "A route that is open when you are",
  },
];

const OtherWays = () => {
  const navigation = useNavigation();
  return (
    <Card edge>
      {OTHER_WAYS.map(({ screen, ...row }) => (
        <ListRow
          key={screen}
          {...row}
          onPress={() => navigation.navigate(screen)}
        />
      ))}
    </Card>
  );
};

export default OtherWays;
