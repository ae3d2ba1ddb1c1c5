import { useEffect, useState } from "react";

/** `value` once it has stopped changing, so that typing asks the server once. */
const useSettled = (value, afterMs = 200) => {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), afterMs);
    return () => clearTimeout(timer);
  }, [value, afterMs]);
  return settled;
};

export default useSettled;
