import * as schemas from "@morselway/rules/routes/schemas";
import { refusal } from "../fakeApi";
import { makeRoute } from "../routes";

export default ({ data, on }) => {
  data.routes = [];

  const find = (isWanted) => {
    const route = data.routes.find(isWanted);
    if (!route)
      throw refusal(404, "route_not_found", "We can't find that route.");
    return route;
  };
  const byId = ({ params }) => find(({ id }) => id === params.id);
  const allBut = ({ params }) =>
    data.routes.filter(({ id }) => id !== params.id);
  const listed = ({ tab }) =>
    data.routes.filter(
      ({ visibility, curated }) =>
        visibility === "community" && curated === (tab === "curated"),
    );

  on("GET /routes/:id", { response: schemas.route }, byId);
  on("GET /routes/shared/:slug", { response: schemas.route }, ({ params }) =>
    find(({ shareSlug }) => shareSlug === params.slug),
  );
  on("GET /routes/mine", { response: schemas.routePage }, () => ({
    routes: data.routes.filter(({ canEdit, curated }) => canEdit && !curated),
    next: null,
  }));
  on(
    "GET /routes",
    { query: schemas.routeListQuery, response: schemas.routeCardPage },
    ({ query }) => ({
      routes: listed(query)
        .filter(({ district }) => [district, ""].includes(query.district))
        .map((route) => ({ ...route, distanceMeters: 240 })),
      next: null,
    }),
  );
  on("GET /routes/districts", { query: schemas.shelfQuery }, ({ query }) => ({
    districts: listed(query).map(({ district }) => district),
  }));
  on("GET /routes/swaps", { query: schemas.swapQuery }, ({ query }) => ({
    venues: data.venues
      .filter(({ id }) => !query.exclude.includes(id))
      .map((venue) => ({ ...venue, distanceMeters: 120 })),
  }));

  on(
    "PUT /routes/:id",
    { body: schemas.routeInput, response: schemas.savedRoute },
    (request) => {
      const { body, params } = request;
      const route = makeRoute(
        body.stops.map(({ venueId }) =>
          data.venues.find(({ id }) => id === venueId),
        ),
        {
          ...body,
          id: params.id,
          revision: (body.revision ?? 0) + 1,
          shareSlug: body.visibility === "private" ? null : "new-slug",
        },
      );
      data.routes = [...allBut(request), route];
      return { ...route, conflictOf: null };
    },
  );
  on(
    "DELETE /routes/:id",
    {},
    (request) => void (data.routes = allBut(request)),
  );

  for (const [method, isSet] of [
    ["PUT", true],
    ["DELETE", false],
  ]) {
    on(
      `${method} /routes/:id/curated`,
      { response: schemas.route },
      (request) =>
        Object.assign(byId(request), {
          curated: isSet,
          visibility: isSet ? "community" : "private",
        }),
    );

    const recordProgress = (request) => {
      const route = byId(request);
      const { venueId } = request.params;
      const others = (route.progress?.visitedVenueIds ?? []).filter(
        (id) => id !== venueId,
      );
      route.progress = {
        routeId: route.id,
        startedAt: route.updatedAt,
        visitedVenueIds: isSet && venueId ? [...others, venueId] : others,
        visitedStops: [],
      };
      if (!isSet && !venueId) route.progress = null;
      return route.progress;
    };
    on(`${method} /routes/:id/progress`, {}, recordProgress);
    on(`${method} /routes/:id/progress/:venueId`, {}, recordProgress);
  }
};
