import { countOf } from "@morselway/rules/venueWording";
import { useMemo, useState } from "react";
import Supercluster from "supercluster";

const toFeature = (place) => ({
  type: "Feature",
  properties: { count: 1, ...place },
  geometry: { type: "Point", coordinates: [place.lng, place.lat] },
});

const shortCount = (count) =>
  count < 1000 ? String(count) : `${Math.round(count / 1000)}k`;

const toPin = (
  { properties: { id, name, count, cluster_id: clusterId }, geometry },
  selectedId,
) => {
  const [lng, lat] = geometry.coordinates;
  if (id)
    return {
      id,
      venueId: id,
      lat,
      lng,
      title: name,
      large: id === selectedId,
      tone: id === selectedId ? "danger" : "brand",
    };
  return {
    id: `${lat},${lng}`,
    clusterId,
    lat,
    lng,
    title: countOf(count, "place"),
    text: shortCount(count),
    large: count >= 10,
  };
};

/** The pins for the part of the map in view. The server has already grouped very dense results. */
const useClusters = (result, selectedId) => {
  const [view, setView] = useState(null);

  const index = useMemo(
    () =>
      new Supercluster({
        radius: 90,
        maxZoom: 22,
        map: ({ count }) => ({ count }),
        reduce: (total, { count }) => void (total.count += count),
      }).load(
        result ? [...result.points, ...result.clusters].map(toFeature) : [],
      ),
    [result],
  );

  const pins = useMemo(() => {
    if (!view) return [];
    const { west, south, east, north, zoom } = view;
    return index
      .getClusters([west, south, east, north], Math.round(zoom))
      .map((feature) => toPin(feature, selectedId));
  }, [index, view, selectedId]);

  const placesIn = (pin) =>
    pin.clusterId === undefined
      ? [pin]
      : index
          .getLeaves(pin.clusterId, Infinity)
          .map((feature) => toPin(feature));

  return { pins, placesIn, onViewChange: setView };
};

export default useClusters;
