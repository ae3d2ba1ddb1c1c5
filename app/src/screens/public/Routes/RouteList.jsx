import { useNavigation } from "@react-navigation/native";
import { ScrollView } from "react-native";
import { useSelector } from "react-redux";
import Card from "../../../components/atoms/Card/Card";
import Chip from "../../../components/atoms/Chip/Chip";
import Icon from "../../../components/atoms/Icon/Icon";
import CardList from "../../../components/molecules/CardList/CardList";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import Notice from "../../../components/molecules/Notice/Notice";
import RouteCard from "../../../components/molecules/RouteCard/RouteCard";
import { selectFollowedRoutes } from "../../../store/routes/knownRoutes";
import { addressOf } from "../../../utils/useFoodRoute";
import useStyles from "./styles";

const Shortcuts = () => {
  const navigation = useNavigation();
  const followed = useSelector(selectFollowedRoutes);
  return (
    <>
      {followed.map((route) => (
        <Notice
          key={route.id}
          tone="verified"
          icon="navigate"
          text={route.title}
          action={{
            title: "Continue",
            onPress: () => navigation.navigate("FollowRoute", addressOf(route)),
          }}
        />
      ))}
      <Card onPress={() => navigation.navigate("PlanDay")}>
        <ListRow
          icon="calendar-outline"
          title="Plan my day"
          detail="A route that is open when you are"
        >
          <Icon name="chevron-forward" tone="muted" size={18} />
        </ListRow>
      </Card>
    </>
  );
};

/** Route cards under chips for `districts`. A `district` of "" is all of them. */
const RouteList = ({ districts, district, onDistrict, ...list }) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const choices = [...new Set(["", ...districts, district])];

  return (
    <>
      {choices.length > 1 && (
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label="District"
          showsHorizontalScrollIndicator={false}
          style={styles.chipBar}
          contentContainerStyle={styles.chips}
        >
          {choices.map((name) => (
            <Chip
              key={name}
              role="radio"
              title={name || "All districts"}
              selected={name === district}
              onPress={() => onDistrict(name)}
            />
          ))}
        </ScrollView>
      )}
      <CardList
        header={<Shortcuts />}
        renderItem={(route) => (
          <RouteCard
            route={route}
            onPress={() => navigation.navigate("RouteDetail", { id: route.id })}
          />
        )}
        {...list}
      />
    </>
  );
};

export default RouteList;
