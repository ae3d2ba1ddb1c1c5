import {
  createSelector,
  createSlice,
  isAnyOf,
  original,
} from "@reduxjs/toolkit";
import { copyWithStructuralSharing } from "@reduxjs/toolkit/query";
import { accountLeft, selectToken } from "../account/session";
import { selectWaitingWrites, writeSent } from "../queue/writes";
import routesApi from "./routesApi";

const OTHERS_KEPT = 10;

const { curate, ownRoutes, route: oneRoute } = routesApi.endpoints;

export const isOwn = (route) => route.canEdit && !route.curated;

const byId = (routes) =>
  Object.fromEntries(routes.map((route) => [route.id, route]));

/** Of other people's routes the last few opened stay, those being followed longest. */
const keep = (routes, route) => {
  const earlier = Object.values(routes).filter(
    (other) => !isOwn(other) && other.id !== route.id,
  );
  if (isOwn(route)) return void (routes[route.id] = route);

  routes[route.id] = {
    ...route,
    turn: Math.max(0, ...earlier.map(({ turn }) => turn)) + 1,
  };
  earlier.sort(
    (a, b) => Boolean(b.progress) - Boolean(a.progress) || b.turn - a.turn,
  );
  for (const { id } of earlier.slice(OTHERS_KEPT - 1)) delete routes[id];
};

const afterStep = (progress, { isEnd, venueId, isVisited }) => {
  if (isEnd) return null;
  const others = (progress?.visitedVenueIds ?? []).filter(
    (id) => id !== venueId,
  );
  return { visitedVenueIds: isVisited ? [...others, venueId] : others };
};

const applyWrite = (routes, { routeId, saved, isDeletion, step }) => {
  const route = routes[routeId];
  if (saved) routes[routeId] = { ...saved, progress: route?.progress };
  if (isDeletion) delete routes[routeId];
  if (step && route)
    routes[routeId] = { ...route, progress: afterStep(route.progress, step) };
};

const findAt = (routes, { id, slug }) =>
  Object.values(routes).find((route) =>
    id ? route.id === id : route.shareSlug === slug,
  );

/** Routes as the server last gave them, by id. Waiting writes are laid over them. */
const knownRoutes = createSlice({
  name: "routes",
  initialState: {},
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(accountLeft, () => ({}))
      .addCase(writeSent, (state, { payload: { write, data } }) =>
        write.saved ? keep(state, data) : applyWrite(state, write),
      )
      .addMatcher(
        isAnyOf(oneRoute.matchFulfilled, curate.matchFulfilled),
        (state, { payload }) => keep(state, payload),
      )
      .addMatcher(oneRoute.matchRejected, (state, { payload, meta }) => {
        if (payload?.code === "route_not_found")
          delete state[findAt(state, meta.arg.originalArgs)?.id];
      })
      .addMatcher(ownRoutes.matchFulfilled, (state, { payload }) => {
        const others = Object.values(original(state)).filter(
          (route) => !isOwn(route),
        );
        return copyWithStructuralSharing(
          original(state),
          byId([...others, ...payload.routes]),
        );
      }),
});

const selectRoutes = createSelector(
  [
    knownRoutes.selectSlice,
    selectWaitingWrites,
    (state) => Boolean(selectToken(state)),
  ],
  (known, writes, isSignedIn) => {
    const routes = byId(
      Object.values(known).filter((route) => isSignedIn || !route.canEdit),
    );
    for (const write of writes) applyWrite(routes, write);
    return Object.values(routes);
  },
);

/** By `{id}` or `{slug}`. */
export const selectRoute = (state, address) =>
  findAt(selectRoutes(state), address);

export const selectOwnRoutes = createSelector([selectRoutes], (routes) =>
  routes.filter(isOwn),
);

export const selectFollowedRoutes = createSelector([selectRoutes], (routes) =>
  routes.filter(({ progress }) => progress),
);

export default knownRoutes;
