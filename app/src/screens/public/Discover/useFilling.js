import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";
import api from "../../../store/api";
import { selectSearch } from "../../../store/discovery/filters";
import { useNearbyInfiniteQuery } from "../../../store/discovery/venuesApi";

const ASK_AGAIN_MS = 2000;

/** Whether the server is still fetching this area. While it is, the results reload. */
const useFilling = () => {
  const dispatch = useDispatch();
  const { isFilling } = useNearbyInfiniteQuery(useSelector(selectSearch), {
    selectFromResult: ({ currentData }) => ({
      isFilling: Boolean(currentData?.pages[0].filling),
    }),
  });
  useEffect(() => {
    if (!isFilling) return;
    const timer = setInterval(
      () => dispatch(api.util.invalidateTags(["Venue"])),
      ASK_AGAIN_MS,
    );
    return () => clearInterval(timer);
  }, [dispatch, isFilling]);
  return isFilling;
};

export default useFilling;
