import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import Icon from "../../../components/atoms/Icon/Icon";
import IconButton from "../../../components/atoms/IconButton/IconButton";
import Row from "../../../components/atoms/Row/Row";
import Text from "../../../components/atoms/Text/Text";
import Touchable from "../../../components/atoms/Touchable/Touchable";
import Header from "../../../components/molecules/Header/Header";
import SearchField from "../../../components/molecules/SearchField/SearchField";
import {
  filtersChanged,
  selectFilters,
} from "../../../store/discovery/filters";
import { selectChosenDistrict } from "../../../store/discovery/place";
import useArea from "../../../utils/useArea";
import useSettled from "../../../utils/useSettled";

// What is typed reaches the store once it settles, and follows the store when that is cleared.
const useSearchText = (q) => {
  const dispatch = useDispatch();
  const [text, setText] = useState(q);
  const [followed, setFollowed] = useState(q);
  const settled = useSettled(text);
  if (q !== followed) {
    setFollowed(q);
    if (q !== settled) setText(q);
  }
  useEffect(
    () => void dispatch(filtersChanged({ q: settled })),
    [dispatch, settled],
  );
  return [text, setText];
};

const DiscoverHeader = ({ onOpenFilters }) => {
  const navigation = useNavigation();
  const { q, radiusKm } = useSelector(selectFilters);
  const isChosen = useSelector(selectChosenDistrict) !== null;
  const name = useArea()?.name ?? "Around here";
  const [text, setText] = useSearchText(q);

  const where = (
    <Touchable
      label={`${name}, within ${radiusKm} km. Change place`}
      onPress={() => navigation.navigate("ChoosePlace")}
    >
      <Row gap={3}>
        <Icon name="location" tone="white" size={13} />
        <Text variant="caption" tone="white">
          {isChosen ? "Exploring" : "Near you"} · {radiusKm} km
        </Text>
      </Row>
      <Row gap={5}>
        <Text variant="display" tone="white" numberOfLines={1}>
          {name}
        </Text>
        <Icon name="chevron-down" tone="white" size={17} />
      </Row>
    </Touchable>
  );
  const actions = (
    <>
      <IconButton
        glass
        icon="aperture-outline"
        label="Spin the wheel"
        onPress={() => navigation.navigate("Wheel")}
      />
      <IconButton
        glass
        icon="heart-outline"
        label="Favourites"
        onPress={() => navigation.navigate("Favourites")}
      />
    </>
  );

  return (
    <Header title={where} actions={actions}>
      <SearchField
        placeholder="Place, cuisine or district"
        value={text}
        onChangeText={setText}
      >
        <IconButton
          icon="options-outline"
          tone="brand"
          label="Filters"
          onPress={onOpenFilters}
        />
      </SearchField>
    </Header>
  );
};

export default DiscoverHeader;
