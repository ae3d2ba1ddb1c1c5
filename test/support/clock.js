/** A clock that ticks like the real one, from wherever a test puts it. */
export const createClock = (start) => {
  let aheadMs = 0;
  const clock = {
    now: () => new Date(Date.now() + aheadMs),
    set: (instant) => (aheadMs = new Date(instant) - Date.now()),
    advance: ({ days = 0, hours = 0, minutes = 0, seconds = 0 }) =>
      (aheadMs += (((days * 24 + hours) * 60 + minutes) * 60 + seconds) * 1000),
  };
  if (start) clock.set(start);
  return clock;
};
