import { WHEEL_SIZE } from "@morselway/rules/wheel";
import { useState } from "react";
import Button from "../../../components/atoms/Button/Button";
import Chip from "../../../components/atoms/Chip/Chip";
import Row from "../../../components/atoms/Row/Row";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import QueryState from "../../../components/molecules/QueryState/QueryState";
import Screen from "../../../components/molecules/Screen/Screen";
import Segmented from "../../../components/molecules/Segmented/Segmented";
import useAfterSignIn from "../../../utils/useAfterSignIn";
import AddSheet from "./AddSheet";
import Disc from "./Disc";
import useStyles from "./styles";
import useCandidates from "./useCandidates";
import useSpin from "./useSpin";

const SOURCES = {
  results: "Results",
  favourites: "Favourites",
  suggestions: "Suggestions",
};

const WAYS_TO_MORE = {
  results: "loosen your filters in Discover",
  favourites: "tap the heart on places you like",
  suggestions: "ask the assistant for ideas",
};

const Wheel = ({ route }) => {
  const styles = useStyles();
  const replyId = route.params?.replyId;
  const [source, setSource] = useState(replyId ? "suggestions" : "results");
  const [isAdding, setAdding] = useState(false);
  const { venues, setVenues, offered, awaitedQuery } = useCandidates(
    source,
    replyId,
  );
  const { rotation, spin, isSpinning, winner } = useSpin();
  const hasEnough = venues.length >= WHEEL_SIZE.min;

  const start = useAfterSignIn("Sign in to spin the wheel.", (onWheel) => {
    // From here on, a refreshed list must not move the slices.
    setVenues(onWheel);
    spin(onWheel);
  });
  const add = (venue) => {
    setVenues([...venues, venue]);
    setAdding(venues.length + 1 < WHEEL_SIZE.min);
  };

  return (
    <Screen
      title="Can't decide?"
      footer={
        <Button
          title="Spin"
          icon="sync"
          disabled={!hasEnough || isSpinning}
          onPress={() => start(venues)}
        />
      }
    >
      <Segmented
        label="Places from"
        options={SOURCES}
        value={source}
        onChange={(chosen) => isSpinning || setSource(chosen)}
      />
      {awaitedQuery && <QueryState query={awaitedQuery} />}
      {hasEnough && (
        <Disc venues={venues} rotation={rotation} winner={winner} />
      )}
      {!hasEnough && !awaitedQuery && (
        <EmptyState
          icon="aperture-outline"
          title="Add more options"
          text={`The wheel needs at least ${WHEEL_SIZE.min} places. Add some here, or ${WAYS_TO_MORE[source]}.`}
        />
      )}
      <Row wrap style={styles.chips}>
        {venues.map(({ id, name }) => (
          <Chip
            key={id}
            title={name}
            label={`Remove ${name}`}
            trailingIcon="close"
            disabled={isSpinning}
            onPress={() => setVenues(venues.filter((venue) => venue.id !== id))}
          />
        ))}
        {venues.length < WHEEL_SIZE.max && (
          <Chip
            selected
            title="Add a place"
            icon="add"
            disabled={isSpinning}
            onPress={() => setAdding(true)}
          />
        )}
      </Row>
      {isAdding && (
        <AddSheet
          offered={offered}
          onWheel={venues}
          onAdd={add}
          onClose={() => setAdding(false)}
        />
      )}
    </Screen>
  );
};

export default Wheel;
