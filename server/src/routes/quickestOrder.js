/**
 * The quickest order of stops, as indexes, given `seconds[from][to]`. The first and last stay put.
 * It is exact (Held–Karp): ten stops between them make only about 5,000 part-journeys.
 */
export const quickestOrder = (seconds) => {
  const last = seconds.length - 1;
  const known = new Map();

  const finishFrom = (here, remaining) => {
    if (remaining.length === 0)
      return { total: seconds[here][last], order: [last] };
    const key = `${here}:${remaining}`;
    if (known.has(key)) return known.get(key);

    let best = { total: Infinity };
    for (const next of remaining) {
      const rest = finishFrom(
        next,
        remaining.filter((stop) => stop !== next),
      );
      const total = seconds[here][next] + rest.total;
      if (total < best.total) best = { total, order: [next, ...rest.order] };
    }
    known.set(key, best);
    return best;
  };

  return [0, ...finishFrom(0, [...seconds.keys()].slice(1, last)).order];
};
