import { fold } from "@morselway/rules/fold";
import { CONCEPTS } from "./concepts.js";
import { positionOf, spotBetween } from "./ground.js";
import { LANDMARKS } from "./landmarks.js";
import { DISTRICTS, WEST_BANK } from "./plan.js";

const SETBACK = 0.13;

// The centre is named twice, so it gets twice the venues.
const DISTRICT_TURNS = [DISTRICTS[0], ...DISTRICTS];

const isDry = ([column, row]) =>
  row > 0 && (column < WEST_BANK || column > WEST_BANK + 1);

/** Two plots a block, on opposite sides of the street. */
const plotsOn = ({ name, spots }) =>
  spots.slice(1).flatMap((to, block) => {
    const from = spots[block];
    return [1, -1].map((side, index) => {
      const [column, row] = spotBetween(from, to, 0.5 - side * 0.2);
      return {
        street: name,
        houseNumber: 1 + block * 6 + index * 3,
        spot: [
          column - side * SETBACK * (to[1] - from[1]),
          row + side * SETBACK * (to[0] - from[0]),
        ],
      };
    });
  });

const takeNearest = (plots, [column, row]) => {
  const gaps = plots.map(({ spot }) =>
    Math.hypot(spot[0] - column, spot[1] - row),
  );
  return plots.splice(gaps.indexOf(Math.min(...gaps)), 1)[0];
};

const dietOf = (dish, random) => {
  if (dish === "salad")
    return { [random.pick(["vegan", "vegetarian"])]: "only" };
  if (dish === "steak" || dish === "fish") return {};
  return random.pick([{}, { vegetarian: "yes" }, { vegan: "yes" }]);
};

const invent = ({ hours, prices, moods, ...concept }, district, random) => {
  // The ring leaves the very centre to the landmarks, so they head the list.
  const reach = random.between(district === DISTRICTS[0] ? 3.2 : 0.5, 5);
  const angle = random.between(-0.4, Math.PI + 0.4);
  const [column, row] = district.spot;
  const spot = [
    column + reach * Math.cos(angle),
    row + reach * Math.sin(angle),
  ];
  const isRated = random.chance(0.95);
  return {
    ...concept,
    ...dietOf(concept.dish, random),
    spot,
    hours: random.chance(0.96) ? random.pick(hours) : undefined,
    priceLevel: random.pick(prices),
    rating: isRated
      ? (random.integer(17, 24) + random.integer(19, 25)) / 10
      : null,
    ratingCount: isRated
      ? Math.round(Math.exp(random.between(2.8, 6.9)))
      : null,
    tags: Object.entries({
      pet_friendly: 0.25,
      child_friendly: concept.kind === "bar" ? 0 : 0.3,
      view: spot[1] < 1.5 ? 0.7 : 0.06,
    })
      .filter(([, likelihood]) => random.chance(likelihood))
      .map(([tag]) => tag),
    atmosphere: [
      ...random.shuffle(moods).slice(0, random.integer(1, 2)),
      ...(random.chance(0.3) ? ["outdoor_seating"] : []),
    ],
  };
};

export const openVenues = (streets, random) => {
  const plots = streets.flatMap(plotsOn).filter(({ spot }) => isDry(spot));
  const invented = CONCEPTS.map((concept, index) =>
    invent(concept, DISTRICT_TURNS[index % DISTRICT_TURNS.length], random),
  );
  return [...LANDMARKS, ...invented].map(
    ({ spot: wanted, ...venue }, index) => {
      const { spot, ...address } = takeNearest(plots, wanted);
      const slug = fold(venue.name).replace(/\W+/g, "-");
      return {
        ...venue,
        ...address,
        ...positionOf(spot),
        slug,
        // Ireland keeps 020 91x xxxx for fiction.
        phone: `+353 20 91${index % 10} ${1000 + index * 37}`,
        website: `https://${slug}.example`,
      };
    },
  );
};
