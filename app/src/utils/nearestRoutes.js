import { distanceMeters } from "@morselway/rules/geo";

/** Full routes by the distance from `point` to their first stop, or by title without a point. */
const nearestRoutes = (routes, point) =>
  routes
    .map((route) => ({
      ...route,
      distanceMeters: point && distanceMeters(point, route.stops[0].venue),
    }))
    .sort(
      (a, b) =>
        a.distanceMeters - b.distanceMeters || a.title.localeCompare(b.title),
    );

export default nearestRoutes;
