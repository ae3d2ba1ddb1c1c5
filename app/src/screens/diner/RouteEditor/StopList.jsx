import { STOPS } from "@morselway/rules/routes/vocabulary";
import { useEffect, useRef, useState } from "react";
import DraggableFlatList from "react-native-draggable-flatlist";
import Button from "../../../components/atoms/Button/Button";
import FieldError from "../../../components/atoms/FieldError/FieldError";
import SectionTitle from "../../../components/atoms/SectionTitle/SectionTitle";
import Stack from "../../../components/atoms/Stack/Stack";
import { useTheme } from "../../../theme/ThemeProvider";
import PlaceSheet from "./PlaceSheet";
import ShortestOrder from "./ShortestOrder";
import StopCard from "./StopCard";
import StopSheet from "./StopSheet";
import useStyles from "./styles";

/** The draggable stops, which scroll with the fields `above` and `below`. A new `scrollKey` goes back to the top. */
const StopList = ({
  draft: { stops, mode },
  error,
  scrollKey,
  onChange,
  above,
  below,
}) => {
  const styles = useStyles();
  const { gutter, touch } = useTheme();
  const list = useRef(null);
  const [isAdding, setAdding] = useState(false);
  const [openedId, setOpenedId] = useState(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0 }), [scrollKey]);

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
      ].map(({ to, ...move }) => ({
        ...move,
        disabled: !stops[to],
        onPress: () => put(stops[order], to),
      })),
      onStay: (stayMinutes) => put({ ...stops[order], stayMinutes }, order),
      onRemove: () => onChange(others),
    };
  };

  return (
    <>
      <DraggableFlatList
        ref={list}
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
        dragHitSlop={{ left: 0, width: gutter * 2 + touch }}
        initialNumToRender={STOPS.max}
        keyboardShouldPersistTaps="handled"
        containerStyle={styles.frame}
        style={styles.list}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <Stack style={styles.head}>
            {above}
            <SectionTitle>
              Stops · {stops.length} of {STOPS.max}
            </SectionTitle>
            <FieldError>{error}</FieldError>
          </Stack>
        }
        ListFooterComponent={
          <Stack>
            <Button
              variant="outline"
              icon="add"
              title="Add stops"
              onPress={() => setAdding(true)}
            />
            <ShortestOrder stops={stops} mode={mode} onChange={onChange} />
            {below}
          </Stack>
        }
      />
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
