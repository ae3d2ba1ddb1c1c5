import { countOf } from "@morselway/rules/venueWording";
import { useDispatch } from "react-redux";
import { districtChosen } from "../../../store/discovery/place";
import Card from "../../atoms/Card/Card";
import ListRow from "../ListRow/ListRow";

/** Cities and `districts`. A tap centres results on one, then calls `onChosen`. */
const DistrictList = ({ districts, onChosen }) => {
  const dispatch = useDispatch();
  const choose = (district) => {
    dispatch(districtChosen(district));
    onChosen?.();
  };

  if (districts.length === 0) return null;
  return (
    <Card>
      {districts.map((district) => (
        <ListRow
          key={district.id}
          icon={
            district.kind === "city" ? "business-outline" : "location-outline"
          }
          title={district.name}
          detail={`${district.kind === "city" ? "City" : district.city} · ${countOf(district.venueCount, "place")}`}
          onPress={() => choose(district)}
        />
      ))}
    </Card>
  );
};

export default DistrictList;
