import { useEffect, useState } from "react";

/** The time, renewed every `everyMs`, so that "open now" doesn't outstay closing time. */
const useNow = (everyMs = 30_000) => {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
};

export default useNow;
