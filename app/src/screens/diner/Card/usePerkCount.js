import { useEffect, useRef } from "react";
import { useDispatch } from "react-redux";
import { renewCode } from "../../../store/perks/card";
import { showNotice } from "../../../utils/toast";
import { useLatestPerkQuery } from "./api";

const POLL_MS = 4000;

/** How many perks the member has had. A new one is acknowledged, and its spent code replaced. */
const usePerkCount = (isInFront) => {
  const dispatch = useDispatch();
  const { data } = useLatestPerkQuery(undefined, {
    skip: !isInFront,
    pollingInterval: POLL_MS,
    refetchOnMountOrArgChange: true,
  });
  const known = useRef(Infinity);

  useEffect(() => {
    if (!data) return;
    if (data.total > known.current) {
      showNotice(
        `Redeemed at ${data.latest.venueName}: ${data.latest.perkText}`,
      );
      dispatch(renewCode());
    }
    known.current = data.total;
  }, [data, dispatch]);

  return data?.total;
};

export default usePerkCount;
