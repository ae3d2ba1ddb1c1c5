import { isSameJourney } from "@morselway/rules/routes/path";
import { routeInput } from "@morselway/rules/routes/schemas";
import { routeTotals } from "@morselway/rules/routes/timetable";
import { newId } from "../../device/ids";
import { enqueue, selectWaitingWrites, writesDropped } from "../queue/writes";

// Each write names its `routeId`, and carries the route as `saved`, `isDeletion` or a `step` of progress.

export const routeKey = (id) => `route ${id}`;

/** The route as a new, private one of the user's own. */
export const copyOf = (route) => ({
  ...route,
  id: newId(),
  revision: null,
  visibility: "private",
  curated: false,
  withdrawn: false,
  progress: null,
});

/** Queues `route`. It keeps the directions of `before` if they still hold; otherwise they are pending. */
export const saveRoute = (route, before) => {
  const data = routeInput.parse({
    ...route,
    chainId: route.chainId ?? newId(),
  });
  const { legs = [], bypasses = [] } =
    before && isSameJourney(before, route) ? before : {};
  const saved = { ...route, ...data, stops: route.stops, legs, bypasses };
  return enqueue({
    key: routeKey(route.id),
    request: { method: "PUT", url: `/routes/${route.id}`, data },
    routeId: route.id,
    saved: {
      ...saved,
      canEdit: true,
      shareSlug: route.visibility === "private" ? null : before?.shareSlug,
      stopCount: route.stops.length,
      stopNames: route.stops.map(({ venue }) => venue.name),
      durationSeconds: routeTotals(saved).durationSeconds,
    },
  });
};

const progressWrite = ({ id, shareSlug }, { name, method, step }) =>
  enqueue({
    key: `${routeKey(id)} ${name}`,
    request: {
      method,
      url: `/routes/${id}/progress${step.venueId ? `/${encodeURIComponent(step.venueId)}` : ""}`,
      params: { slug: shareSlug },
      data: {},
    },
    routeId: id,
    step,
  });

export const startFollowing = (route) =>
  progressWrite(route, { name: "start", method: "PUT", step: {} });

export const setVisited = (route, venueId, isVisited) =>
  progressWrite(route, {
    name: `visit ${venueId}`,
    method: isVisited ? "PUT" : "DELETE",
    step: { venueId, isVisited },
  });

// A write that replaces another keeps its turn, so steps left waiting could be sent out of order.
const afterDroppingSteps = (routeId, action) => (dispatch, getState) => {
  const steps = selectWaitingWrites(getState()).filter(
    (write) => write.step && write.routeId === routeId,
  );
  dispatch(writesDropped(steps));
  dispatch(action);
};

export const stopFollowing = (route) =>
  afterDroppingSteps(
    route.id,
    progressWrite(route, {
      name: "end",
      method: "DELETE",
      step: { isEnd: true },
    }),
  );

export const deleteRoute = (id) =>
  afterDroppingSteps(
    id,
    enqueue({
      key: routeKey(id),
      request: { method: "DELETE", url: `/routes/${id}` },
      routeId: id,
      isDeletion: true,
    }),
  );
