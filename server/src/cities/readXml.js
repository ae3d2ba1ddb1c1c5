import { SaxesParser } from "saxes";

const numberIn = (attributes, name, limit = Infinity) => {
  const number = Number(attributes[name]?.trim() || NaN);
  if (Math.abs(number) <= limit) return number;
  throw new Error(`${name} can't be "${attributes[name] ?? ""}"`);
};

const ELEMENTS = new Map(
  Object.entries({
    bounds: (given) => ({
      south: numberIn(given, "minlat"),
      west: numberIn(given, "minlon"),
      north: numberIn(given, "maxlat"),
      east: numberIn(given, "maxlon"),
    }),
    node: (given) => ({
      id: numberIn(given, "id"),
      lat: numberIn(given, "lat", 90),
      lon: numberIn(given, "lon", 180),
    }),
    way: (given) => ({ id: numberIn(given, "id"), refs: [] }),
    relation: (given) => ({ id: numberIn(given, "id"), members: [] }),
  }),
);

const addPart = (element, name, given) => {
  if (name === "tag") element.tags[given.k] = given.v ?? "";
  if (name === "nd") element.refs?.push(numberIn(given, "ref"));
  if (name === "member")
    element.members?.push({
      type: given.type,
      ref: numberIn(given, "ref"),
      role: given.role,
    });
};

// Map editors keep deleted objects in the files they save.
const isDeleted = ({ action, visible }) =>
  action === "delete" || visible === "false";

/** Yields the elements that each piece of text completes. */
export const readXml = async function* (pieces) {
  const parser = new SaxesParser();
  const finished = [];
  let depth = 0;
  let element = null;

  parser.on("opentag", ({ name, attributes }) => {
    depth += 1;
    try {
      if (depth === 1 && name !== "osm")
        throw new Error(`it starts with <${name}>, not <osm>`);
      if (depth === 2 && ELEMENTS.has(name) && !isDeleted(attributes))
        element = { type: name, tags: {}, ...ELEMENTS.get(name)(attributes) };
      if (depth === 3 && element) addPart(element, name, attributes);
    } catch (error) {
      parser.fail(error.message);
    }
  });
  parser.on("closetag", () => {
    depth -= 1;
    if (depth > 1 || !element) return;
    finished.push(element);
    element = null;
  });

  for await (const text of pieces) {
    parser.write(text);
    yield finished.splice(0);
  }
  parser.close();
};
