import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";
import { locate, selectPosition } from "../../../store/discovery/place";
import useIsInFront from "../../../utils/useIsInFront";
import useNow from "../../../utils/useNow";

/** The device's position, renewed while the screen shows. It never asks for permission. */
const useMovingPosition = () => {
  const dispatch = useDispatch();
  const isInFront = useIsInFront();
  const now = useNow();
  useEffect(() => {
    if (isInFront) dispatch(locate({ ask: false }));
  }, [dispatch, isInFront, now]);
  return useSelector(selectPosition);
};

export default useMovingPosition;
