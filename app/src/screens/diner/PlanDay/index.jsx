import { RADIUS_KM } from "@morselway/rules/venues/vocabulary";
import { skipToken } from "@reduxjs/toolkit/query";
import { useState } from "react";
import { useSelector } from "react-redux";
import Notice from "../../../components/molecules/Notice/Notice";
import PlacePicker from "../../../components/molecules/PlacePicker/PlacePicker";
import QueryState from "../../../components/molecules/QueryState/QueryState";
import Screen from "../../../components/molecules/Screen/Screen";
import { selectCentre } from "../../../store/discovery/place";
import { useNearbyInfiniteQuery } from "../../../store/discovery/venuesApi";
import Draft from "./Draft";
import usePlanning from "./usePlanning";
import WishForm from "./WishForm";

const PlanDay = () => {
  const centre = useSelector(selectCentre);
  const nearest = useNearbyInfiniteQuery(
    centre ? { ...centre, radiusKm: RADIUS_KM.max, limit: 1 } : skipToken,
  );
  const planning = usePlanning();
  // Until a start is chosen, it follows the outing.
  const [choices, setChoices] = useState({
    theme: "day_to_night",
    mode: "walk",
    start: {},
  });

  if (planning.made) return <Draft planning={planning} />;

  // The nearest venue tells the time there, which may not be the phone's.
  const localClock = nearest.data?.pages[0].venues[0];
  if (centre && localClock)
    return (
      <WishForm {...{ centre, localClock, choices, setChoices, planning }} />
    );

  return (
    <Screen title="Plan my day">
      {centre && !nearest.data ? (
        <QueryState query={nearest} />
      ) : (
        <>
          <Notice
            icon="location"
            text={
              centre
                ? "We know no places around here. Where else shall we plan?"
                : "Where shall we plan your day?"
            }
          />
          <PlacePicker />
        </>
      )}
    </Screen>
  );
};

export default PlanDay;
