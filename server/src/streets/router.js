const COSTINGS = { walk: "pedestrian", drive: "auto" };

// Valhalla's manoeuvre types, by the arrow that shows them.
const TURNS = {
  start: [1, 2, 3],
  arrive: [4, 5, 6],
  right: [9, 10, 11, 18, 20, 23, 37],
  back: [12, 13],
  left: [14, 15, 16, 19, 21, 24, 38],
  roundabout: [26, 27],
};

const toLocation = ({ lat, lng }) => ({ lat, lon: lng });
const toMeters = (kilometres) => Math.round(kilometres * 1000);

const travelling = (mode) => ({
  costing: COSTINGS[mode],
  costing_options: { [COSTINGS[mode]]: { use_ferry: 0 } },
});

// Valhalla rejects for no street nearby, no path, too great a distance and flaws in the map.
// None of those should keep a route from being saved.
const noWay = () => null;

const toStep = ({ type, instruction, length }) => ({
  turn:
    Object.keys(TURNS).find((turn) => TURNS[turn].includes(type)) ?? "straight",
  text: instruction,
  meters: toMeters(length),
});

/** The way between two points by street, or null. */
export const findLeg = async (actor, from, to, mode) => {
  const answer = await actor
    .route({ ...travelling(mode), locations: [from, to].map(toLocation) })
    .catch(noWay);
  if (!answer) return null;
  const [{ summary, shape, maneuvers }] = answer.trip.legs;
  return {
    meters: toMeters(summary.length),
    seconds: Math.round(summary.time),
    polyline: shape,
    estimated: false,
    steps: maneuvers.map(toStep),
  };
};

// Valhalla's matrix gives a point off the map the figures of the point before it.
const keepOnMap = async (actor, points, mode) => {
  const found = await actor
    .locate({
      ...travelling(mode),
      locations: points.map(toLocation),
    })
    .catch(noWay);
  return points.filter((_, index) => found?.[index].edges?.length > 0);
};

/** A function that gives the travel from one of `sources` to one of `targets`, or null. */
export const findTravel = async (actor, sources, targets, mode) => {
  const [starts, ends] = await Promise.all(
    [sources, targets].map((points) => keepOnMap(actor, points, mode)),
  );
  if (starts.length === 0 || ends.length === 0) return () => null;

  const answer = await actor
    .matrix({
      ...travelling(mode),
      sources: starts.map(toLocation),
      targets: ends.map(toLocation),
    })
    .catch(noWay);
  return (from, to) => {
    const cell =
      answer?.sources_to_targets[starts.indexOf(from)]?.[ends.indexOf(to)];
    if (!cell || cell.time === null) return null;
    return {
      meters: toMeters(cell.distance),
      seconds: cell.time,
      estimated: false,
    };
  };
};
