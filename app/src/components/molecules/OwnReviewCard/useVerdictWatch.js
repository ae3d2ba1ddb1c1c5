import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useDispatch } from "react-redux";
import {
  reviewDecided,
  useOwnReviewQuery,
} from "../../../store/reviews/reviewsApi";

const WHILE_BEING_READ_MS = 1500;
const WHILE_WITH_MODERATORS_MS = 10_000;

/** Asks after a pending review while it is on screen, and refreshes whatever shows it when it moves on. */
const useVerdictWatch = ({ id, status, withModerators }) => {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const { currentData: latest } = useOwnReviewQuery(id, {
    skip: status !== "pending" || !isFocused,
    pollingInterval: withModerators
      ? WHILE_WITH_MODERATORS_MS
      : WHILE_BEING_READ_MS,
    skipPollingIfUnfocused: true,
  });

  useEffect(() => {
    if (
      latest &&
      (latest.status !== status || latest.withModerators !== withModerators)
    ) {
      dispatch(reviewDecided());
    }
  }, [dispatch, latest, status, withModerators]);
};

export default useVerdictWatch;
