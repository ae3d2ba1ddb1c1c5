import { useState } from "react";
import { useSelector } from "react-redux";
import Button from "../../../components/atoms/Button/Button";
import {
  NO_MAP_REASON,
  useHasMap,
} from "../../../components/molecules/MapView/MapView";
import PlacePicker from "../../../components/molecules/PlacePicker/PlacePicker";
import QueryState from "../../../components/molecules/QueryState/QueryState";
import Screen from "../../../components/molecules/Screen/Screen";
import useBackButton from "../../../device/useBackButton";
import {
  selectCentre,
  selectLocationStatus,
} from "../../../store/discovery/place";
import DiscoverHeader from "./DiscoverHeader";
import FilterSheet from "./FilterSheet";
import NothingFound from "./NothingFound";
import QuickFilters from "./QuickFilters";
import ResultList from "./ResultList";
import ResultMap from "./ResultMap";
import useStyles from "./styles";
import useFilling from "./useFilling";

const NoCentre = () => {
  const isLocating = useSelector(selectLocationStatus) === "locating";
  const [isPicking, setPicking] = useState(false);
  if (!isLocating && !isPicking) setPicking(true);
  return (
    <Screen title="Where to?">
      {isPicking ? <PlacePicker /> : <QueryState query={{}} />}
    </Screen>
  );
};

const Discover = () => {
  const styles = useStyles();
  const centre = useSelector(selectCentre);
  const hasMap = useHasMap();
  const [wantsMap, setWantsMap] = useState(false);
  const [isFiltering, setFiltering] = useState(false);
  const isFilling = useFilling();
  useBackButton(wantsMap, () => setWantsMap(false));
  if (!centre) return <NoCentre />;

  const empty = isFilling ? <QueryState query={{}} /> : <NothingFound />;
  const showsMap = wantsMap && hasMap;
  return (
    <Screen
      fixed
      header={<DiscoverHeader onOpenFilters={() => setFiltering(true)} />}
    >
      <QuickFilters />
      {showsMap ? (
        <ResultMap empty={empty} />
      ) : (
        <ResultList
          empty={empty}
          notice={wantsMap && `${NO_MAP_REASON} Here is the list.`}
        />
      )}
      <Button
        title={showsMap ? "List" : "Map"}
        icon={showsMap ? "list" : "map"}
        variant="plain"
        tone="white"
        compact
        onPress={() => setWantsMap(!wantsMap)}
        style={styles.viewToggle}
      />
      {isFiltering && <FilterSheet onClose={() => setFiltering(false)} />}
    </Screen>
  );
};

export default Discover;
