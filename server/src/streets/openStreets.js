import { distanceMeters } from "@morselway/rules/geo";
import { estimateLeg, legPoints } from "@morselway/rules/routes/legs";
import { openCityStreets } from "./cityStreets.js";
import { currentBuilds } from "./dataFolder.js";
import { findLeg, findTravel } from "./router.js";
import { loadValhalla, NO_VALHALLA } from "./valhalla.js";

const NO_STREETS =
  "DATA_DIR holds no streets yet, so route legs are straight-line estimates. `npm run admin -- import-city` adds them.";

/** Where two cities meet, the one whose streets come closer to both doors wins. */
const bestLeg = async (actors, from, to, mode) => {
  const metersOffStreet = (leg) => {
    const path = legPoints(leg);
    return distanceMeters(from, path[0]) + distanceMeters(to, path.at(-1));
  };
  const legs = await Promise.all(
    actors.map((actor) => findLeg(actor, from, to, mode)),
  );
  const [best] = legs
    .filter(Boolean)
    .sort(
      (one, other) =>
        metersOffStreet(one) - metersOffStreet(other) ||
        one.seconds - other.seconds,
    );
  return best ?? estimateLeg(from, to, mode);
};

/** Travel between `{lat, lng}` points. Where no street leads, the answer is an estimate. */
export const openStreets = (dataDir, loadLibrary = loadValhalla) => {
  const actorsNear = async (points) => {
    const builds = await currentBuilds(dataDir);
    const valhalla = builds.length > 0 && (await loadLibrary());
    if (!valhalla) return [];
    const cities = await Promise.all(
      builds.map((build) => openCityStreets(valhalla, build)),
    );
    return cities
      .filter(({ isNear }) => points.some(isNear))
      .map(({ actor }) => actor);
  };

  return {
    /** One leg from each point to the next. */
    legs: async (points, mode) => {
      const actors = await actorsNear(points);
      return Promise.all(
        points
          .slice(1)
          .map((to, index) => bestLeg(actors, points[index], to, mode)),
      );
    },

    /** `{meters, seconds, estimated}` at `[source][target]`, for up to 2,500 pairs. */
    matrix: async (sources, targets, mode) => {
      const actors = await actorsNear([...sources, ...targets]);
      const tables = await Promise.all(
        actors.map((actor) => findTravel(actor, sources, targets, mode)),
      );
      return sources.map((from) =>
        targets.map(
          (to) =>
            tables.map((travel) => travel(from, to)).find(Boolean) ??
            estimateLeg(from, to, mode),
        ),
      );
    },

    /** Why every leg is an estimate, or null when streets are in use. */
    problem: async () => {
      if (!(await loadLibrary())) return NO_VALHALLA;
      return (await currentBuilds(dataDir)).length > 0 ? null : NO_STREETS;
    },
  };
};
