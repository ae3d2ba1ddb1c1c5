import { mean } from "@morselway/rules/numbers";
import { readExtract } from "./readExtract.js";

const collect = async (file, type, ids, pick) => {
  const wanted = new Set(ids);
  const found = new Map();
  if (wanted.size === 0) return found;
  for await (const element of readExtract(file)) {
    if (element.type === type && wanted.has(element.id))
      found.set(element.id, pick(element));
    if (found.size === wanted.size) break;
  }
  return found;
};

const membersOf = ({ members = [] }, type) =>
  members.filter((member) => member.type === type).map(({ ref }) => ref);

const wrap = (degrees) => degrees - 360 * Math.round(degrees / 360);

/** The mean position, also of points on both sides of the antimeridian. */
export const middleOf = (points) => ({
  lat: mean(points.map(({ lat }) => lat)),
  lng: wrap(
    points[0].lng + mean(points.map(({ lng }) => wrap(lng - points[0].lng))),
  ),
});

/**
 * Gives each element a `lat` and `lng`, and leaves out those whose nodes the extract lacks.
 * Reading the file again for just these nodes keeps memory small, whatever its size.
 */
export const locateElements = async (file, elements) => {
  const ways = await collect(
    file,
    "way",
    elements.flatMap((element) => membersOf(element, "way")),
    ({ refs }) => refs,
  );
  const nodesOf = (element) => [
    ...new Set(
      element.refs ?? [
        ...membersOf(element, "node"),
        ...membersOf(element, "way").flatMap((id) => ways.get(id) ?? []),
      ],
    ),
  ];
  const toPoint = ({ lat, lon }) => ({ lat, lng: lon });
  const nodes = await collect(file, "node", elements.flatMap(nodesOf), toPoint);

  return elements.flatMap((element) => {
    const points =
      element.type === "node"
        ? [toPoint(element)]
        : nodesOf(element).flatMap((id) => nodes.get(id) ?? []);
    return points.length > 0 ? { ...element, ...middleOf(points) } : [];
  });
};
