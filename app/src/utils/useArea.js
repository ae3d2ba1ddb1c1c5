import { skipToken } from "@reduxjs/toolkit/query";
import { useSelector } from "react-redux";
import { selectCentre, selectChosenDistrict } from "../store/discovery/place";
import { useDistrictsQuery } from "../store/discovery/venuesApi";

const WITHIN_METERS = 3000;

/** The district or city that results centre on, if we know one there. */
const useArea = () => {
  const chosen = useSelector(selectChosenDistrict);
  const centre = useSelector(selectCentre);
  const { currentData = [] } = useDistrictsQuery(
    centre && !chosen ? centre : skipToken,
  );
  const near = currentData.filter(
    ({ distanceMeters }) => distanceMeters < WITHIN_METERS,
  );
  return chosen ?? near.find(({ kind }) => kind === "district") ?? near[0];
};

export default useArea;
