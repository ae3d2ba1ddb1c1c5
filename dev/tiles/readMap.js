import { readExtract } from "@morselway/server/cities/readExtract";
import { boxAround, indexByBox, joinLines, project } from "./geometry.js";
import { createLabels } from "./labels.js";
import { layerOf } from "./layers.js";

/** An extract, ready to draw: `shapesIn(box)` and `labelsIn(box, zoom)`. */
export const readMap = async (file) => {
  const points = new Map();
  const ways = new Map();
  const shapes = [];
  const places = [];

  const addShape = (tags, readLines) => {
    const layer = layerOf(tags);
    const lines = layer
      ? joinLines(readLines().filter((line) => line?.length > 1))
      : [];
    if (lines.length > 0)
      shapes.push({ layer, tags, lines, box: boxAround(lines.flat()) });
  };

  for await (const { type, id, tags, lat, lon, refs, members } of readExtract(
    file,
  )) {
    if (type === "node") {
      points.set(id, project(lat, lon));
      if (tags?.place && tags.name)
        places.push({ tags, point: points.get(id) });
    } else if (type === "way") {
      ways.set(id, refs.map((ref) => points.get(ref)).filter(Boolean));
      addShape(tags, () => [ways.get(id)]);
    } else if (tags?.type === "multipolygon") {
      addShape(tags, () =>
        members
          .filter((member) => member.type === "way")
          .map(({ ref }) => ways.get(ref)),
      );
    }
  }
  return {
    shapesIn: indexByBox(shapes),
    labelsIn: createLabels(places, shapes),
  };
};
