import { skipToken } from "@reduxjs/toolkit/query";
import { useSelector } from "react-redux";
import { selectCentre, selectChosenDistrict } from "../store/discovery/place";
import { useDistrictsQuery } from "../store/discovery/venuesApi";

const WITHIN_METERS = 3000;

/** The chosen district, or else those around the device, nearest first. */
const useSurroundings = () => {
  const chosen = useSelector(selectChosenDistrict);
  const centre = useSelector(selectCentre);
  const { currentData: around = [] } = useDistrictsQuery(
    centre && !chosen ? centre : skipToken,
  );
  return { chosen, around };
};

/** The country whose currency budgets are shown in. */
export const useCountry = () => {
  const { chosen, around } = useSurroundings();
  return (chosen ?? around[0])?.country;
};

/** The district or city that results centre on, if we know one there. */
const useArea = () => {
  const { chosen, around } = useSurroundings();
  const near = around.filter(
    ({ distanceMeters }) => distanceMeters < WITHIN_METERS,
  );
  return chosen ?? near.find(({ kind }) => kind === "district") ?? near[0];
};

export default useArea;
