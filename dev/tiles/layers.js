const has = (key, values) => (tags) => values.split(" ").includes(tags[key]);

const anyOf =
  (...tests) =>
  (tags) =>
    tests.some((test) => test(tags));

/** What is drawn, bottom first. A layer with `meters` is lines that wide; the others are areas. */
export const LAYERS = [
  {
    colour: "wood",
    fromZoom: 9,
    takes: anyOf(has("natural", "wood scrub"), has("landuse", "forest")),
  },
  {
    colour: "park",
    fromZoom: 11,
    takes: anyOf(
      has("leisure", "park garden pitch"),
      has("landuse", "grass meadow cemetery allotments"),
    ),
  },
  {
    colour: "water",
    fromZoom: 0,
    takes: anyOf(
      has("natural", "water bay"),
      has("waterway", "riverbank dock"),
    ),
  },
  {
    colour: "water",
    fromZoom: 9,
    meters: 14,
    takes: anyOf(has("waterway", "river canal"), has("natural", "coastline")),
  },
  { colour: "building", fromZoom: 16, takes: (tags) => "building" in tags },
  {
    colour: "land",
    fromZoom: 12,
    meters: 14,
    takes: has("man_made", "pier breakwater"),
  },
  { colour: "rail", fromZoom: 13, meters: 2, takes: has("railway", "rail") },
  {
    colour: "path",
    fromZoom: 15,
    meters: 3,
    takes: has("highway", "footway path cycleway steps track service"),
  },
  {
    colour: "street",
    fromZoom: 13,
    meters: 10,
    takes: has("highway", "residential unclassified living_street pedestrian"),
  },
  {
    colour: "road",
    fromZoom: 9,
    meters: 18,
    hasKerb: true,
    takes: ({ highway }) =>
      /^(motorway|trunk|primary|secondary|tertiary)/.test(highway),
  },
];

const isLeftOut = anyOf(
  has("tunnel", "yes culvert"),
  has("footway", "sidewalk crossing"),
  (tags) =>
    tags.highway && (tags.area === "yes" || tags.type === "multipolygon"),
);

export const layerOf = (tags = {}) =>
  isLeftOut(tags) ? undefined : LAYERS.find(({ takes }) => takes(tags));
