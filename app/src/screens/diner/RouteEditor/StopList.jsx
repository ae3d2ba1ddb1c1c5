import { STOPS } from "@morselway/rules/routes/vocabulary";
import { useState } from "react";
import DraggableFlatList from "react-native-draggable-flatlist";
import Button from "../../../components/atoms/Button/Button";
import FieldError from "../../../components/atoms/FieldError/FieldError";
import SectionTitle from "../../../components/atoms/SectionTitle/SectionTitle";
import Stack from "../../../components/atoms/Stack/Stack";
import { INNER_LIST } from "../../../device/innerList";
import { useTheme } from "../../../theme/ThemeProvider";
import PlaceSheet from "./PlaceSheet";
import ShortestOrder from "./ShortestOrder";
import StopCard from "./StopCard";
import StopSheet from "./StopSheet";

// The screen scrolls, not this list: in a browser it mismeasures its rows once it is scrolled.
const StopList = ({ draft: { stops, mode }, error, onChange }) => {
  const { size, touch } = useTheme();
  const [isAdding, setAdding] = useState(false);
  const [openedId, setOpenedId] = useState(null);

  const controlsFor = (venueId) => {
    const order = stops.findIndex((stop) => stop.venueId === venueId);
    const others = stops.filter((stop) => stop.venueId !== venueId);
    const put = (stop, place) =>
      onChange([...others.slice(0, place), stop, ...others.slice(place)]);
    return {
      stop: stops[order],
      order,
      moves: [
        { title: "Move up", icon: "arrow-up", to: order - 1 },
        { title: "Move down", icon: "arrow-down", to: order + 1 },
        { title: "Make first", icon: "play-skip-back-outline", to: 0 },
        {
          title: "Make last",
          icon: "play-skip-forward-outline",
          to: others.length,
        },
      ].map(({ to, ...move }) => ({
        ...move,
        disabled: !stops[to] || to === order,
        onPress: () => put(stops[order], to),
      })),
      onStay: (stayMinutes) => put({ ...stops[order], stayMinutes }, order),
      onRemove: () => onChange(others),
    };
  };

  return (
    <>
      <SectionTitle>
        Stops · {stops.length} of {STOPS.max}
      </SectionTitle>
      <FieldError>{error}</FieldError>
      <Stack gap={0}>
        <DraggableFlatList
          {...INNER_LIST}
          data={stops}
          keyExtractor={({ venueId }) => venueId}
          renderItem={({ item, drag, isActive }) => (
            <StopCard
              {...controlsFor(item.venueId)}
              isLifted={isActive}
              onDrag={drag}
              onOpen={() => setOpenedId(item.venueId)}
            />
          )}
          onDragEnd={({ data, from, to }) => from !== to && onChange(data)}
          activationDistance={5}
          // Only the column of handles drags, so that the rest scrolls.
          dragHitSlop={{ left: 0, width: touch + size(8) }}
          initialNumToRender={STOPS.max}
          keyboardShouldPersistTaps="handled"
        />
        <Button
          variant="outline"
          icon="add"
          title="Add stops"
          onPress={() => setAdding(true)}
        />
      </Stack>
      <ShortestOrder stops={stops} mode={mode} onChange={onChange} />
      {isAdding && (
        <PlaceSheet
          stops={stops}
          onChange={onChange}
          onClose={() => setAdding(false)}
        />
      )}
      {openedId && (
        <StopSheet
          {...controlsFor(openedId)}
          onClose={() => setOpenedId(null)}
        />
      )}
    </>
  );
};

export default StopList;
