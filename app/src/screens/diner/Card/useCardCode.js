import {
  CARD_REFRESH_SECONDS,
  isCardExpired,
} from "@morselway/rules/perks/card";
import { useEffect, useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { selectIsOnline } from "../../../store/connection";
import { renewCode, selectCardCode } from "../../../store/perks/card";

const RETRY_MS = 10_000;

const useSteadyNow = (isTicking) => {
  const [now, setNow] = useState(() => performance.now());
  useEffect(() => {
    if (!isTicking) return;
    const tick = () => setNow(performance.now());
    tick();
    const timer = setInterval(tick, 500);
    return () => clearInterval(timer);
  }, [isTicking]);
  return now;
};

/** The code to show, renewed each minute while the card is in front. */
const useCardCode = (isInFront) => {
  const dispatch = useDispatch();
  const code = useSelector(selectCardCode);
  const isOnline = useSelector(selectIsOnline);
  const now = useSteadyNow(isInFront);
  const [error, setError] = useState();

  const ageMs = code ? Math.max(0, now - code.askedAt.steady) : Infinity;
  const secondsLeft = Math.max(0, CARD_REFRESH_SECONDS - ageMs / 1000);
  const isDue = isInFront && secondsLeft === 0;

  useEffect(() => {
    if (!isDue) return;
    const renew = () => dispatch(renewCode()).then(setError);
    renew();
    const timer = setInterval(renew, RETRY_MS);
    return () => clearInterval(timer);
  }, [dispatch, isDue, isOnline]);

  return {
    token: code?.token,
    secondsLeft,
    isExpired: isCardExpired(ageMs),
    isCutOff: !isOnline || (isDue && Boolean(error)),
  };
};

export default useCardCode;
