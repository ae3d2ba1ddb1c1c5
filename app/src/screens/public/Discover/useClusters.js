import { distanceMeters } from "@morselway/rules/geo";
import { countOf } from "@morselway/rules/venueWording";
import { skipToken } from "@reduxjs/toolkit/query";
import { useMemo, useState } from "react";
import Supercluster from "supercluster";
import { useVenueMapQuery } from "./api";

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

const aroundView = ({ west, south, east, north }) => {
  const lng = (west + east) / 2;
  const centre = {
    lat: (south + north) / 2,
    lng: lng - 360 * Math.round(lng / 360),
  };
  return {
    viewLat: centre.lat,
    viewLng: centre.lng,
    viewKm: distanceMeters(centre, { lat: north, lng: east }) / 1000,
  };
};

/** The pins for the part of the map in view. */
const useClusters = (search, overview, selectedId) => {
  const [view, setView] = useState(null);
  // The server groups a very dense result itself, and parts it only for the view.
  const closer = useVenueMapQuery(
    view && overview.clusters.length > 0
      ? { ...search, ...aroundView(view) }
      : skipToken,
  );
  const result = closer.data ?? overview;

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
