import { useDispatch } from "react-redux";
import Card from "../../../components/atoms/Card/Card";
import Icon from "../../../components/atoms/Icon/Icon";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import Sheet from "../../../components/molecules/Sheet/Sheet";
import { filtersChanged } from "../../../store/discovery/filters";

export const SORT_CHOICES = {
  distance: {
    title: "Nearest",
    icon: "walk",
    detail: "The shortest way first",
  },
  appRating: {
    title: "Verified rating",
    icon: "receipt",
    tone: "verified",
    detail: "From diners with a receipt",
  },
  externalRating: {
    title: "Outside rating",
    icon: "star",
    tone: "perk",
    detail: "From the map platform",
  },
};

const SortSheet = ({ sort, onClose }) => {
  const dispatch = useDispatch();
  const choose = (chosen) => {
    dispatch(filtersChanged({ sort: chosen }));
    onClose();
  };
  return (
    <Sheet title="Sort by" onClose={onClose}>
      <Card role="radiogroup" aria-label="Sort by">
        {Object.entries(SORT_CHOICES).map(([choice, row]) => (
          <ListRow
            key={choice}
            {...row}
            role="radio"
            aria-checked={choice === sort}
            onPress={() => choose(choice)}
          >
            <Icon
              name={choice === sort ? "radio-button-on" : "radio-button-off"}
              tone="brand"
              size={22}
            />
          </ListRow>
        ))}
      </Card>
    </Sheet>
  );
};

export default SortSheet;
